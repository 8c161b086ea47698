import {act, screen, waitFor} from '@testing-library/react-native';
import {doc, getDocFromServer} from 'firebase/firestore';
import {subscribeToNewNotifications} from '../../../src/services/notifications';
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
  fillField,
  findSignInButton,
  firebase,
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

describe('subscribeToNewNotifications', () => {
  let userId;
  let messages;
  let unsubscribe;

  beforeEach(async () => {
    const user = await createTestUser();
    userId = user.id;
    messages = [];
    await seedNotification({userId, title: 'Existing'});
    unsubscribe = subscribeToNewNotifications(firebase, message => messages.push(message));
    await signInAs(user);
    // This read follows the subscription's first server snapshot on the same stream.
    await getDocFromServer(doc(firebase.firestore, 'users', userId));
  });

  afterEach(() => unsubscribe());

  async function receiveNotification(fields) {
    await seedNotification({userId, ...fields});
    await waitFor(() => expect(messages.at(-1)?.title).toBe(fields.title));
  }

  it('reports a new notification, but not one that predates the subscription', async () => {
    const id = generateDocumentId();

    await receiveNotification({id, title: 'New', body: 'Kitchen RO', requestId: 'request-1'});

    expect(messages).toEqual([
      {title: 'New', body: 'Kitchen RO', data: {notificationId: id, requestId: 'request-1'}},
    ]);
  });

  it('reports each notification once', async () => {
    await receiveNotification({title: 'First'});

    await receiveNotification({title: 'Second'});

    expect(messages).toMatchObject([{title: 'First'}, {title: 'Second'}]);
  });

  it('skips a notification that is already read', async () => {
    await seedNotification({userId, title: 'Read', read: true});

    await receiveNotification({title: 'Unread'});

    expect(messages).toMatchObject([{title: 'Unread'}]);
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

  it('closes an open sheet on a press', async () => {
    await renderApp(user, {name: 'AssetAdd'});
    await fillField('Nickname', 'Plant skid');
    await pressButton('Close');
    await screen.findByText('Discard your changes?');

    act(() => device.localNotifier.emitPress(data));

    await screen.findByRole('heading', {name: 'SR-70001'});
    // On a phone, the modal of a hidden screen is still visible.
    expect(
      screen.queryByText('Discard your changes?', {includeHiddenElements: true}),
    ).not.toBeOnTheScreen();
  });

  it('marks the notification read on a press', async () => {
    await renderHome();

    act(() => device.localNotifier.emitPress(data));

    await waitFor(async () =>
      expect(await getSentNotifications(user.id)).toMatchObject([{read: true}]),
    );
  });
});
