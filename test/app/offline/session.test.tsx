import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen, waitFor} from '@testing-library/react-native';
import {Text} from 'react-native';
import {adminAuth} from '../../helpers/admin';
import {createTestUser, generateDocumentId, getUserAssets, seedRequest} from '../../helpers/seed';
import {
  device,
  disconnectNetwork,
  expireSession,
  fillField,
  fillRequiredAssetFields,
  findSignInButton,
  firebase,
  interceptNextCall,
  pressButton,
  readStorageText,
  renderApp,
  reportNetworkConnected,
  restartApp,
  signInAs,
  spyOnErrorLog,
  waitUntilStored,
} from '../helpers';

let user;

beforeEach(async () => {
  user = await createTestUser();
});

async function signInAsOtherUser() {
  const otherUser = await createTestUser({fullName: 'Sam Carter'});
  await signInAs(otherUser);
  await screen.findByText('Add your first asset to book a service');
  return otherUser;
}

/** Returns the text of every render during `action`, including renders that a later one replaces. */
async function recordRenderedText(action) {
  const renderSpy = jest.spyOn(Text.prototype, 'render');
  await action();
  const renderedText = renderSpy.mock.results.map(({value}) => value.props.children).join('\n');
  renderSpy.mockRestore();
  return renderedText;
}

describe("the asset form's draft", () => {
  beforeEach(async () => {
    await renderApp(user, {name: 'AssetAdd'});
    await fillField('Nickname', 'Plant skid');
  });

  it('is back on screen after an expiry and a sign-in', async () => {
    await expireSession(user);
    await screen.findByText(/Your session has expired/);

    await signInAs(user);

    expect(await screen.findByLabelText('Nickname')).toHaveDisplayValue('Plant skid');
  });

  it('survives a restart', async () => {
    await restartApp();

    await pressButton('Add asset');

    expect(await screen.findByLabelText('Nickname')).toHaveDisplayValue('Plant skid');
  });

  it('is not shown to another account', async () => {
    await expireSession(user);
    await signInAs(await createTestUser());

    await pressButton('Add asset');

    expect(await screen.findByLabelText('Nickname')).toHaveDisplayValue('');
  });
});

describe('a queued mutation of an expired session', () => {
  beforeEach(async () => {
    await seedRequest({userId: user.id});
    await renderApp(user, {name: 'AssetAdd'});
    await waitUntilStored('assets?all', 'requests?open');
    await disconnectNetwork();
    await fillRequiredAssetFields('Plant skid');
    await pressButton('Save asset');
    await screen.findByText('Not synced');
    await expireSession(user);
    reportNetworkConnected();
  });

  it('is sent when the same user signs in', async () => {
    await signInAs(user);

    await waitFor(async () => expect(await getUserAssets(user.id)).toHaveLength(2));
  });

  it('is not sent by another account', async () => {
    const otherUser = await signInAsOtherUser();

    expect(await getUserAssets(otherUser.id)).toEqual([]);
    expect(await getUserAssets(user.id)).toHaveLength(1);
  });

  it('is not rendered for another account', async () => {
    const renderedText = await recordRenderedText(signInAsOtherUser);

    expect(renderedText).toContain('Hello, Sam');
    expect(renderedText).not.toContain('Plant skid');
  });
});

it("renders none of an expired session's cached data for another account", async () => {
  await seedRequest({userId: user.id});
  await renderApp(user);
  await waitUntilStored('assets?all', 'requests?open');
  await expireSession(user);
  await findSignInButton();

  const renderedText = await recordRenderedText(signInAsOtherUser);

  expect(renderedText).toContain('Hello, Sam');
  expect(renderedText).not.toMatch(/Asha|Kitchen RO/);
});

it('shows Sign in when a callable rejects a disabled user', async () => {
  spyOnErrorLog();
  device.pushClient.token = generateDocumentId();
  interceptNextCall('registerPushToken', async forwardRequest => {
    await adminAuth.updateUser(user.id, {disabled: true});
    return forwardRequest();
  });

  await renderApp(user);

  expect(await screen.findByText(/Your session has expired/)).toBeOnTheScreen();
});

describe('sign-out', () => {
  beforeEach(async () => {
    await seedRequest({userId: user.id});
    await renderApp(user, {name: 'Profile'});
    await waitUntilStored('Kitchen RO');
  });

  async function signOutFromProfile() {
    await pressButton('Sign out');
    await findSignInButton();
  }

  it("leaves none of the account's data in storage", async () => {
    await signOutFromProfile();

    expect(await readStorageText()).not.toMatch(new RegExp(`${user.id}|Kitchen RO|Asha`, 'i'));
  });

  it('deletes the downloaded files', async () => {
    await device.fileClient.saveFile('invoice.pdf', '');

    await signOutFromProfile();

    expect(device.fileClient.files.size).toBe(0);
  });

  it('removes the displayed notifications', async () => {
    await device.localNotifier.displayNotification({
      title: 'Title',
      body: 'Body',
      data: {notificationId: 'id'},
    });

    await signOutFromProfile();

    expect(device.localNotifier.displayedMessages).toEqual([]);
  });
});

it('completes a sign-out that was interrupted before Auth removed the credentials', async () => {
  await AsyncStorage.setItem(
    'device/session',
    '{"version":1,"state":{"session":null,"endReason":"signing_out"}}',
  );

  await renderApp(user);

  await waitFor(() => expect(firebase.auth.currentUser).toBeNull());
});
