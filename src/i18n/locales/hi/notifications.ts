import type {en} from '../en';

export const notifications: typeof en.notifications = {
  markAllRead: 'सब पढ़ लिया',
  unread: 'अपठित',
  empty: {
    title: 'अभी कोई सूचना नहीं',
    message: 'आपकी विज़िट के रिमाइंडर और अपडेट यहाँ दिखेंगे।',
  },
  undetermined: {
    message: 'विज़िट के रिमाइंडर और अपडेट इस फ़ोन पर पाएँ।',
    action: 'चालू करें',
  },
  denied: {
    message: 'सूचनाएँ बंद हैं, इसलिए कोई विज़िट छूट सकती है।',
    action: 'सेटिंग खोलें',
  },
  prompt: {
    title: 'हर अपडेट पाएँ',
    message: 'आपका अनुरोध मिल गया है। आगे की जानकारी के लिए सूचनाओं की अनुमति दें।',
    status: {
      title: 'स्थिति के अपडेट',
      subtitle: 'पुष्टि होने और तकनीशियन तय होने पर',
    },
    reminder: {
      title: 'विज़िट के रिमाइंडर',
      subtitle: 'विज़िट से 24 घंटे और 2 घंटे पहले',
    },
    allow: 'सूचनाएँ चालू करें',
    dismiss: 'अभी नहीं',
  },
};
