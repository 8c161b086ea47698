import type {en} from '../en';

export const home: typeof en.home = {
  greeting: 'नमस्ते, {{name}}',
  today: 'आज',
  inDays_one: 'कल',
  inDays_other: '{{count}} दिन में',
  openRequests: 'चालू अनुरोध',
  howItWorks: 'यह कैसे काम करता है',
  seeAll: 'सभी देखें',
  appointment: {
    next: 'अगली विज़िट',
    now: 'अभी जारी',
  },
  noAppointment: {
    title: 'कोई विज़िट तय नहीं',
    message: 'जब भी उपकरण को देखभाल चाहिए, सर्विस बुक करें।',
  },
  attention: {
    title: 'इन पर ध्यान दें',
    finishBooking: 'अपनी बुकिंग पूरी करें',
    amountToPay: '{{amount}} बकाया',
    serviceDue: 'सर्विस का समय',
    serviceOverdue: 'सर्विस में देरी',
    overdueDays_one: '{{count}} दिन से',
    overdueDays_other: '{{count}} दिन से',
    book: 'बुक करें',
    bookAsset: '{{nickname}} बुक करें',
  },
  features: {
    booking: {
      title: 'अपनी सुविधा का समय चुनें',
      subtitle: '60 दिन आगे तक',
    },
    timeline: {
      title: 'हर चरण पर नज़र रखें',
      subtitle: 'अनुरोध से काम पूरा होने तक',
    },
    bills: {
      title: 'सारे बिल एक जगह',
      subtitle: 'पूरे ब्योरे और PDF इनवॉइस के साथ',
    },
  },
};
