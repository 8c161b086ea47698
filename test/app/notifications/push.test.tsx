import {act, screen, waitFor} from '@testing-library/react-native';
import {
  createAuthUser,
  createTestUser,
  generateDocumentId,
  getSentNotifications,
  getUser,
  seedNotification,
  seedRequest,
  updateDocument,
} from '../../helpers/seed';
import {
  device,
  disconnectNetwork,
  expireSession,
  failNextCall,
  findSignInButton,
  interceptNextCall,
  pressButton,
  renderApp,
  reportNetworkConnected,
  signInAs,
} from '../helpers';

function waitForPushTokens(userId: string, expectedTokens: string[]) {
  return waitFor(async () => expect((await getUser(userId)).pushTokens).toEqual(expectedTokens));
}

describe('push token', () => {
  let pushToken: string;

  beforeEach(() => {
    pushToken = generateDocumentId();
    device.pushClient.token = pushToken;
  });

  it('is registered although the permission is denied', async () => {
    const user = await createTestUser();
    device.pushClient.permissionStatus = 'denied';

    await renderApp(user);

    await waitForPushTokens(user.id, [pushToken]);
  });

  it('is registered on reconnect after a failed attempt', async () => {
    const user = await createTestUser();
    failNextCall('registerPushToken');
    await renderApp(user);
    await waitFor(() => expect(console.warn).toHaveBeenCalled());

    await disconnectNetwork();
    reportNetworkConnected();

    await waitForPushTokens(user.id, [pushToken]);
  });

  it('is removed from the first account when a second one signs in on the same phone', async () => {
    const firstUser = await createTestUser({pushTokens: [pushToken]});
    const secondUser = await createTestUser();
    await renderApp(firstUser);
    await screen.findByRole('button', {name: 'Add asset'});
    await expireSession(firstUser);

    await signInAs(secondUser);

    await waitForPushTokens(secondUser.id, [pushToken]);
    expect((await getUser(firstUser.id)).pushTokens).toEqual([]);
  });

  it('is removed from the first account while the second one is in profile setup', async () => {
    const firstUser = await createTestUser({pushTokens: [pushToken]});

    await renderApp(await createAuthUser());

    await waitForPushTokens(firstUser.id, []);
  });

  it('is removed by a sign-out that overlaps its registration', async () => {
    const user = await createTestUser();
    let registration;
    interceptNextCall('registerPushToken', forwardRequest => {
      registration = pressButton('Sign out').then(forwardRequest);
      return registration;
    });

    await renderApp(user, {name: 'Profile'});

    await findSignInButton();
    await registration;
    expect((await getUser(user.id)).pushTokens).toEqual([]);
  });

  it("is removed on sign-out, and another phone's token is kept", async () => {
    const otherToken = generateDocumentId();
    const user = await createTestUser({pushTokens: [otherToken, pushToken]});
    await renderApp(user, {name: 'Profile'});

    await pressButton('Sign out');

    await findSignInButton();
    expect((await getUser(user.id)).pushTokens).toEqual([otherToken]);
  });

  it('is not registered again after its removal, even on reconnect', async () => {
    const user = await createTestUser({pushTokens: [pushToken]});
    const getToken = jest.spyOn(device.pushClient, 'getToken');
    await renderApp(user);
    await waitFor(() => expect(getToken).toHaveBeenCalled());

    // The new name shows that the app has received the update.
    await updateDocument(`users/${user.id}`, {pushTokens: [], fullName: 'Mei Tan'});
    await screen.findByText(/Mei/);
    await disconnectNetwork();
    reportNetworkConnected();

    expect(getToken).toHaveBeenCalledTimes(1);
  });
});

describe('system notification', () => {
  let user;
  let data;

  beforeEach(async () => {
    user = await createTestUser();
    const {id: requestId} = await seedRequest({userId: user.id, reference: 'SR-70001'});
    const {id: notificationId} = await seedNotification({userId: user.id, requestId});
    data = {notificationId, requestId};
  });

  async function renderHome() {
    await renderApp(user);
    await screen.findByRole('button', {name: 'Book service'});
  }

  it('displays a received message', async () => {
    const message = {title: 'Booking confirmed', body: 'Kitchen RO', data};
    await renderHome();

    device.pushClient.emitMessage(message);

    expect(device.localNotifier.displayedMessages).toEqual([message]);
  });

  it('opens the request on a press', async () => {
    await renderHome();

    act(() => device.localNotifier.emitPress(data));

    expect(await screen.findByRole('heading', {name: 'SR-70001'})).toBeOnTheScreen();
  });

  it('opens the request on the press that launches the app', async () => {
    device.localNotifier.emitPress(data);

    await renderApp(user);

    expect(await screen.findByRole('heading', {name: 'SR-70001'})).toBeOnTheScreen();
  });

  it('marks the notification read on a press', async () => {
    await renderHome();

    act(() => device.localNotifier.emitPress(data));

    await waitFor(async () =>
      expect(await getSentNotifications(user.id)).toMatchObject([{read: true}]),
    );
  });
});
