import './nativeLibraryMocks';
import {AuthorizationStatus} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {Linking, NativeModules, Platform} from 'react-native';
import {createPushClient} from '../../../src/platform/native/pushClient';
import {subscribeToNewNotifications} from '../../../src/services/notifications';

jest.mock('../../../src/services/notifications', () => ({subscribeToNewNotifications: jest.fn()}));

const notifeeModule = NativeModules.NotifeeApiModule;
const firebase = {name: 'firebase'};
const pushClient = createPushClient(firebase);

function mockAuthorizationStatus(statusName) {
  notifeeModule.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[statusName],
  });
}

it.each(['AUTHORIZED', 'PROVISIONAL'])('maps %s to granted without a prompt', async statusName => {
  mockAuthorizationStatus(statusName);

  expect(await pushClient.getPermissionStatus()).toBe('granted');
  expect(notifeeModule.requestPermission).not.toHaveBeenCalled();
});

it.each([
  ['granted', 'AUTHORIZED'],
  ['denied', 'DENIED'],
])('resolves to %s when the prompt ends in %s', async (expectedStatus, statusName) => {
  mockAuthorizationStatus(statusName);

  expect(await pushClient.requestPermission()).toBe(expectedStatus);
  expect(notifeeModule.requestPermission).toHaveBeenCalledTimes(1);
});

it('rejects when the prompt fails', async () => {
  notifeeModule.requestPermission.mockRejectedValueOnce(new Error('prompt failed'));

  await expect(pushClient.requestPermission()).rejects.toThrow('prompt failed');
});

it('opens the system settings', async () => {
  await pushClient.openSettings();

  expect(
    Platform.select({ios: Linking.openSettings, android: notifeeModule.openNotificationSettings}),
  ).toHaveBeenCalledTimes(1);
});

it('has no push token', async () => {
  expect(await pushClient.getToken()).toBeNull();
});

it('subscribes a message listener to new notification documents', () => {
  const listener = jest.fn();
  const unsubscribe = jest.fn();
  subscribeToNewNotifications.mockReturnValueOnce(unsubscribe);

  expect(pushClient.onMessage(listener)).toBe(unsubscribe);
  expect(subscribeToNewNotifications).toHaveBeenCalledWith(firebase, listener);
});

if (Platform.OS === 'ios') {
  it.each([
    ['NOT_DETERMINED', 'undetermined'],
    ['DENIED', 'denied'],
  ])('maps %s to %s', async (statusName, expectedStatus) => {
    mockAuthorizationStatus(statusName);

    expect(await pushClient.getPermissionStatus()).toBe(expectedStatus);
  });
}

if (Platform.OS === 'android') {
  describe('when Notifee reports DENIED', () => {
    const getApiLevel = jest.spyOn(Platform, 'Version', 'get');

    beforeEach(async () => {
      mockAuthorizationStatus('DENIED');
      getApiLevel.mockReturnValue(33);
      await AsyncStorage.clear();
    });

    it('is undetermined before the first prompt', async () => {
      expect(await pushClient.getPermissionStatus()).toBe('undetermined');
    });

    it('is denied after a prompt, also in a later launch', async () => {
      await pushClient.requestPermission();

      expect(await createPushClient(firebase).getPermissionStatus()).toBe('denied');
    });

    it('is denied below API level 33, which has no prompt', async () => {
      getApiLevel.mockReturnValue(32);

      expect(await pushClient.getPermissionStatus()).toBe('denied');
    });
  });

  it('is denied when only the channel is blocked', async () => {
    mockAuthorizationStatus('AUTHORIZED');
    notifeeModule.isChannelBlocked.mockResolvedValueOnce(true);

    expect(await pushClient.getPermissionStatus()).toBe('denied');
  });
}
