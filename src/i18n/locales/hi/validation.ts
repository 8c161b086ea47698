import type {en} from '../en';

export const validation: typeof en.validation = {
  required: 'यह भरना ज़रूरी है।',
  too_long: 'ज़्यादा से ज़्यादा {{characterLimit}} अक्षर लिखें।',
  invalid_email: 'name@example.com जैसा ई-मेल पता लिखें।',
  invalid_phone: '7 से 15 अंक लिखें। आगे + लगा सकते हैं।',
  password_too_short: 'कम से कम 8 अक्षर लिखें।',
  invalid_sign_in_code: 'सभी 6 अंक लिखें।',
  invalid_gift_card_code: 'गिफ़्ट कार्ड कोड में 16 अक्षर और अंक होते हैं।',
  invalid_date: 'सही तारीख चुनें।',
  invalid_interval: '1 से 60 तक की पूरी संख्या लिखें।',
};
