import './nativeLibraryMocks';
import notifee, {EventType} from '@notifee/react-native';
import {NativeModules, Platform} from 'react-native';
import {i18n} from '../../../src/i18n/i18n';
import {createLocalNotifier} from '../../../src/platform/native/localNotifier';
import {logError} from '../../../src/utils/logError';

jest.mock('../../../src/utils/logError');

const notifeeModule = NativeModules.NotifeeApiModule;
const eventRegistrations = {
  foreground: jest.spyOn(notifee, 'onForegroundEvent'),
  background: jest.spyOn(notifee, 'onBackgroundEvent'),
};
const data = {notificationId: 'notification-1', requestId: 'request-1'};
const message = {title: 'Technician assigned', body: 'Ravi will service Kitchen RO.', data};
const listener = jest.fn();
let notifier;

function emitEvent(appState, type, notification = message) {
  const [handleEvent] = eventRegistrations[appState].mock.lastCall;
  return handleEvent({type, detail: {notification}});
}

function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

beforeEach(() => {
  notifier = createLocalNotifier();
});

describe('displayNotification', () => {
  it('displays the message under its notificationId', async () => {
    await notifier.displayNotification(message);

    expect(notifeeModule.displayNotification.mock.calls).toMatchObject([
      [{id: 'notification-1', ...message}],
    ]);
  });

  it('accepts an undefined requestId', async () => {
    await notifier.displayNotification({...message, data: {...data, requestId: undefined}});

    const [notification] = notifeeModule.displayNotification.mock.lastCall;
    expect(notification.data).toStrictEqual({notificationId: 'notification-1'});
  });

  it('escapes markup only on Android, which parses it', async () => {
    await notifier.displayNotification({...message, body: 'R&D <Lab>'});

    const [notification] = notifeeModule.displayNotification.mock.lastCall;
    expect(notification.body).toBe(
      Platform.select({ios: 'R&D <Lab>', android: 'R&amp;D &lt;Lab>'}),
    );
  });

  it('rejects when the system fails to display it', async () => {
    notifeeModule.displayNotification.mockRejectedValueOnce(new Error('not authorized'));

    await expect(notifier.displayNotification(message)).rejects.toThrow('not authorized');
  });
});

describe('cancelAllNotifications', () => {
  it('removes the displayed notifications', async () => {
    await notifier.cancelAllNotifications();

    expect(notifeeModule.cancelAllNotifications).toHaveBeenCalledTimes(1);
  });
});

describe('onPress', () => {
  it.each(['foreground', 'background'])('delivers a %s press', async appState => {
    notifier.onPress(listener);

    await emitEvent(appState, EventType.PRESS);

    expect(listener.mock.calls).toEqual([[data]]);
  });

  it('delivers a press that preceded the subscription once', async () => {
    await emitEvent('foreground', EventType.PRESS);

    const unsubscribe = notifier.onPress(listener);
    unsubscribe();
    notifier.onPress(listener);

    expect(listener.mock.calls).toEqual([[data]]);
  });

  it.each([
    ['a dismissal', EventType.DISMISSED, message],
    ['a press without a notificationId', EventType.PRESS, {data: {}}],
  ])('ignores %s', async (_name, type, notification) => {
    notifier.onPress(listener);

    await emitEvent('foreground', type, notification);

    expect(listener).not.toHaveBeenCalled();
  });

  it('delivers nothing after unsubscribe', async () => {
    const unsubscribe = notifier.onPress(listener);
    unsubscribe();

    await emitEvent('foreground', EventType.PRESS);

    expect(listener).not.toHaveBeenCalled();
  });
});

if (Platform.OS === 'android') {
  it('creates a channel with a translated name', async () => {
    await notifier.displayNotification(message);

    expect(notifeeModule.createChannel.mock.calls).toMatchObject([
      [{id: 'service-updates', name: i18n.t('common.notificationChannel')}],
    ]);
  });

  it('sets the channel, the icon and a press action that opens the app', async () => {
    await notifier.displayNotification(message);

    const [notification] = notifeeModule.displayNotification.mock.lastCall;
    expect(notification.android).toMatchObject({
      channelId: 'service-updates',
      smallIcon: 'ic_notification',
      pressAction: {id: 'default', launchActivity: 'default'},
    });
  });

  it('delivers the initial notification', async () => {
    notifeeModule.getInitialNotification.mockResolvedValueOnce({notification: message});

    notifier.onPress(listener);
    await flushPromises();

    expect(listener.mock.calls).toEqual([[data]]);
  });

  it('delivers once a press that is both an event and the initial notification', async () => {
    notifeeModule.getInitialNotification.mockResolvedValueOnce({notification: message});
    await emitEvent('background', EventType.PRESS);

    notifier.onPress(listener);
    await flushPromises();

    expect(listener.mock.calls).toEqual([[data]]);
  });

  it('logs a failure to read the initial notification', async () => {
    const error = new Error('no activity');
    notifeeModule.getInitialNotification.mockRejectedValueOnce(error);

    notifier.onPress(listener);
    await flushPromises();

    expect(logError).toHaveBeenCalledWith('getInitialNotification failed', error);
  });
}
