import type {Messages} from './Messages';

/** Machine-translated from en.ts. */
export const hi: Messages = {
  serviceTypes: {
    installation: 'इंस्टॉलेशन',
    maintenance: 'नियमित रखरखाव',
    repair: 'मरम्मत',
    consumable_change: 'फ़िल्टर या मेम्ब्रेन बदलना',
    inspection: 'निरीक्षण',
  },
  today: 'आज',
  tomorrow: 'कल',
  statusTitles: {
    requested: 'विज़िट का अनुरोध दर्ज हुआ',
    confirmed: 'बुकिंग की पुष्टि हो गई',
    assigned: 'तकनीशियन तय हो गया',
    in_progress: 'काम शुरू हो गया है',
    completed: 'सर्विस पूरी हुई',
    cancelled: 'बुकिंग रद्द हुई',
  },
  statusBodies: {
    requested: ({asset, startTime}) => `${asset}, ${startTime}। पुष्टि का इंतज़ार है।`,
    confirmed: ({asset, startTime}) => `${asset}, ${startTime}।`,
    assigned: ({asset, startTime, technician = 'तकनीशियन'}) =>
      `${asset} की सर्विस ${startTime} बजे ${technician} द्वारा की जाएगी।`,
    in_progress: ({asset, startTime, technician = 'तकनीशियन'}) =>
      `${technician} ने ${asset} पर काम शुरू कर दिया है। विज़िट का समय: ${startTime}।`,
    completed: ({asset, startTime, technician = 'तकनीशियन'}) =>
      `${technician} ने ${asset} पर काम पूरा कर दिया है। विज़िट का समय: ${startTime}।`,
    cancelled: ({asset, startTime}) => `${asset} की ${startTime} बजे की विज़िट रद्द हो गई है।`,
  },
  formatSupersededBody: ({asset}) =>
    `यह पिछले समय के लिए था। उसके बाद ${asset} की विज़िट का समय बदल गया है।`,
  finalReminderTitle: 'विज़िट 2 घंटे में है',
  formatReminderTitle: ({day}) => `आपकी विज़िट: ${day}`,
  formatReminderBody: ({asset, service, day, timeRange}) =>
    `${asset}: ${service}, ${day} ${timeRange}।`,
  formatTechnician: technician => `आपके तकनीशियन ${technician} हैं।`,
  formatReference: reference => `संदर्भ: ${reference}`,
  emailFooter: 'आप Permea ऐप में प्रोफ़ाइल में जाकर ये संदेश बंद कर सकते हैं।',
};
