import type {en} from '../en';

export const auth: typeof en.auth = {
  email: 'ई-मेल',
  password: 'पासवर्ड',
  showPassword: 'पासवर्ड दिखाएँ',
  hidePassword: 'पासवर्ड छिपाएँ',
  signIn: {
    tagline: 'साफ़ पानी, हमेशा सही समय पर।',
    methods: {
      password: 'पासवर्ड',
      code: 'वन-टाइम कोड',
    },
    submit: 'साइन इन करें',
    sendCode: 'कोड भेजें',
    codeHint: 'हम आपको कोड ई-मेल करेंगे। पासवर्ड की ज़रूरत नहीं।',
    enterCode: 'मेरे पास कोड है',
    forgotPassword: 'पासवर्ड भूल गए?',
    signUpPrompt: 'Permea पर नए हैं?',
    signUp: 'नया खाता बनाएँ',
    urgentHelp: 'साइन इन किए बिना तुरंत मदद पाएँ',
  },
  signUp: {
    title: 'अपना खाता बनाएँ',
    message: 'विज़िट बुक करें, उनकी स्थिति देखें और सारे बिल एक जगह रखें।',
    passwordHint: 'कम से कम {{minLength}} अक्षर।',
    submit: 'खाता बनाएँ',
    agreement: 'खाता बनाकर आप {{providerName}} की इन नीतियों से सहमत होते हैं:',
  },
  reset: {
    title: 'पासवर्ड रीसेट करें',
    message: 'अपना ई-मेल पता लिखें। हम नया पासवर्ड चुनने का लिंक भेजेंगे।',
    submit: 'रीसेट लिंक भेजें',
    sentTitle: 'रीसेट लिंक भेज दिया',
    sentMessage: 'अगर <strong>{{email}}</strong> का खाता है, तो लिंक जल्द पहुँचेगा। स्पैम फ़ोल्डर भी देखें।',
    backToSignIn: 'साइन इन पर लौटें',
  },
  code: {
    title: 'अपना ई-मेल देखें',
    message:
      '<strong>{{email}}</strong> पर भेजा गया {{codeLength}} अंकों का कोड लिखें। यह {{minutes}} मिनट तक चलेगा।',
    label: 'कोड',
    submit: 'पुष्टि करें',
    resend: 'नया कोड भेजें',
    resendCountdown: 'नया कोड {{time}} में भेज सकेंगे',
    resent: 'हमने नया कोड भेज दिया है।',
    tooManyAttempts: 'कई बार गलत कोड डाला गया। नया कोड भेजकर फिर कोशिश करें।',
  },
  passwordRemoved: {
    title: 'आपका पासवर्ड हटा दिया गया',
    message:
      'यह <strong>{{email}}</strong> की पुष्टि से पहले बना था, इसलिए खाते की सुरक्षा के लिए हमने इसे हटा दिया। नया पासवर्ड चुनें, या कोड से साइन इन करते रहें।',
    linkSent: 'लिंक भेज दिया है। नया पासवर्ड चुनने के बाद उससे फिर साइन इन करें।',
    continue: 'Permea में आगे बढ़ें',
  },
};
