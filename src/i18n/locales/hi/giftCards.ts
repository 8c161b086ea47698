import type {en} from '../en';

export const giftCards: typeof en.giftCards = {
  title: 'गिफ़्ट कार्ड',
  code: 'गिफ़्ट कार्ड कोड',
  add: 'गिफ़्ट कार्ड जोड़ें',
  added: 'गिफ़्ट कार्ड जुड़ गया',
  alreadyAdded: 'यह गिफ़्ट कार्ड पहले से आपके खाते में है।',
  offline: 'गिफ़्ट कार्ड जोड़ने के लिए इंटरनेट से जुड़ें।',
  yourCards: 'आपके कार्ड',
  emptyTitle: 'अभी कोई गिफ़्ट कार्ड नहीं',
  emptyMessage: 'ऊपर कोड डालें, फिर कार्ड को किसी बकाया बिल पर लगाएँ।',
  balance: 'बैलेंस',
  ofInitialValue: '(कुल {{initialValue}})',
  balanceOfInitialValue: '{{initialValue}} में से {{balance}}',
  validUntil: '{{date}} तक मान्य',
  statuses: {
    used_up: 'खर्च हो चुका',
    expired: 'अवधि समाप्त',
  },
};
