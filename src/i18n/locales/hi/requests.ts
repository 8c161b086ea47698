import type {en} from '../en';

export const requests: typeof en.requests = {
  list: {
    open: 'चालू',
    openWithCount: 'चालू ({{requestCount}})',
    history: 'इतिहास',
  },
  empty: {
    open: {
      title: 'कोई चालू अनुरोध नहीं',
      message: 'सर्विस बुक करें और उसका हर चरण यहाँ देखें।',
    },
    history: {
      title: 'कोई पुराना अनुरोध नहीं',
      message: 'पूरी हुई और रद्द विज़िट यहाँ दिखेंगी।',
    },
  },
  noMatch: {
    title: 'कोई अनुरोध नहीं मिला',
    open: '{{nickname}} का कोई चालू अनुरोध नहीं है।',
    history: '{{nickname}} का कोई पुराना अनुरोध नहीं है।',
  },
  filter: {
    title: 'उपकरण के अनुसार देखें',
    label: 'उपकरण के अनुसार देखें: {{selection}}',
    allAssets: 'सभी उपकरण',
    clear: 'फ़िल्टर हटाएँ',
  },
  detail: {
    title: 'अनुरोध',
    technician: 'आपके तकनीशियन',
    description: 'समस्या का विवरण',
    assetDeleted: 'हटाया गया',
  },
  confirmation: {
    title: 'बुकिंग भेज दी गई',
    message: 'सर्विस टीम आपकी विज़िट की पुष्टि करेगी।',
  },
  missedVisit: {
    title: 'यह समय बीत चुका है',
    message: 'अगर कोई नहीं आया, तो हमें खेद है। सर्विस टीम से संपर्क करें या नया समय चुनें।',
    status: 'कोई विज़िट दर्ज नहीं',
  },
  actions: {
    addToCalendar: 'कैलेंडर में जोड़ें',
    reschedule: 'समय बदलें',
    cancel: 'अनुरोध रद्द करें',
    viewBill: 'बिल देखें',
    bookAgain: 'फिर बुक करें',
    connectToChange: 'समय बदलने या रद्द करने के लिए इंटरनेट से जुड़ें।',
  },
  timeline: {
    title: 'टाइमलाइन',
    empty: 'अभी कोई अपडेट नहीं',
    connectToLoad: 'टाइमलाइन देखने के लिए इंटरनेट से जुड़ें।',
    rescheduled: 'समय बदला गया',
    reason: 'कारण: {{reason}}',
    customer: {
      booked: 'आपने बुक किया',
      rescheduled: 'आपने नया समय चुना।',
      cancelled: 'आपने यह विज़िट रद्द की।',
    },
    service_team: {
      booked: 'सर्विस टीम ने बुक किया',
      rescheduled: 'सर्विस टीम ने विज़िट का समय बदला।',
      cancelled: 'सर्विस टीम ने यह विज़िट रद्द की।',
    },
    defaultNotes: {
      confirmed: 'आपका समय पक्का हो गया।',
      assigned: 'आपकी विज़िट के लिए तकनीशियन तय हो गए।',
      in_progress: 'तकनीशियन ने काम शुरू किया।',
      completed: 'तकनीशियन ने काम पूरा किया।',
    },
  },
  bills: {
    title: '{{amount}} का बिल',
    connectToLoad: 'बिल देखने के लिए इंटरनेट से जुड़ें।',
    notIssuedTitle: 'बिल अभी जारी नहीं हुआ',
    notIssuedMessage: 'सर्विस टीम के जारी करते ही यह यहाँ दिखेगा।',
  },
  cancel: {
    title: 'यह विज़िट रद्द करें?',
    message: '{{date}} का आपका समय दूसरों को दे दिया जाएगा।',
    missedVisitMessage: 'आप जब चाहें फिर से बुक कर सकते हैं।',
    reasonLabel: 'रद्द करने का कारण',
    reasons: {
      resolved: 'समस्या दूर हो गई',
      unavailable: 'उस समय कोई मौजूद नहीं होगा',
      mistake: 'गलती से बुक हो गया',
      other: 'कोई और कारण',
    },
    reasonRequired: 'कोई कारण चुनें।',
    otherReasonLabel: 'आपका कारण',
    keep: 'विज़िट बनाए रखें',
    connectToCancel: 'रद्द करने के लिए इंटरनेट से जुड़ें।',
    workStartedTitle: 'काम शुरू हो चुका है',
    workStartedMessage:
      'यह विज़िट अब यहाँ से रद्द नहीं हो सकती। कोई दिक्कत हो, तो तकनीशियन या सर्विस टीम को बताएँ।',
    backToRequest: 'अनुरोध पर लौटें',
  },
};
