// Replaces the native code behind src/platform/native/. Import it before any other module.
import {NativeModules} from 'react-native';

// The JavaScript of Notifee and of the date picker runs unmocked, with its argument validation.
NativeModules.NotifeeApiModule = {
  ANDROID_API_LEVEL: 34,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  cancelAllNotifications: jest.fn(async () => {}),
  createChannel: jest.fn(async () => {}),
  displayNotification: jest.fn(async () => {}),
  getInitialNotification: jest.fn(async () => null),
  getNotificationSettings: jest.fn(async () => ({authorizationStatus: 0})),
  isChannelBlocked: jest.fn(async () => false),
  openNotificationSettings: jest.fn(async () => {}),
  requestPermission: jest.fn(async () => ({authorizationStatus: 0})),
};

for (const name of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  NativeModules[`RNC${name}`] = {open: jest.fn(), dismiss: jest.fn(async () => true)};
}

jest.mock('@dr.pogodin/react-native-fs', () => require('./fakeFileSystem'));
jest.mock('@react-native-community/geolocation', () => ({getCurrentPosition: jest.fn()}));
jest.mock('react-native-bootsplash', () => ({hide: jest.fn(async () => {})}));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-share', () => ({open: jest.fn(async () => ({success: true}))}));
jest.mock('react-native-webview', () => ({WebView: 'WebView'}));

export const keychainEntries = new Map();

NativeModules.RNKeychainManager = {
  getAllGenericPasswordServices: jest.fn(async () => [...keychainEntries.keys()]),
  getGenericPasswordForOptions: jest.fn(async ({service}) => keychainEntries.get(service) ?? false),
  resetGenericPasswordForOptions: jest.fn(async ({service}) => keychainEntries.delete(service)),
  setGenericPasswordForOptions: jest.fn(async (options, username, password) => {
    keychainEntries.set(options.service, {...options, username, password});
    return options;
  }),
};

afterEach(() => {
  jest.clearAllMocks();
  keychainEntries.clear();
});
