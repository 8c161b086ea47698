import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen} from '@testing-library/react-native';
import {disableNetwork} from 'firebase/firestore';
import * as connection from '../../../src/services/connection';
import {createTestUser, seedAsset, seedBill, seedRequest, updateDocument} from '../../helpers/seed';
import {
  disconnectNetwork,
  firebase,
  pressButton,
  pressTab,
  renderApp,
  reportNetworkConnected,
  restartApp,
  returnToForeground,
  spyOnErrorLog,
  waitUntilStored,
} from '../helpers';

let user;

beforeEach(async () => {
  user = await createTestUser();
});

/** Opens only Home, waits until `storedTexts` are cached, and restarts without a connection. */
async function restartOffline(...storedTexts) {
  await renderApp(user);
  await waitUntilStored('assets?all', 'requests?open', ...storedTexts);
  await disconnectNetwork();
  await restartApp();
}

describe('after a restart while offline', () => {
  it('keeps the cached requests across a second restart', async () => {
    await seedRequest({userId: user.id});
    await seedRequest({userId: user.id});
    await restartOffline();
    await screen.findByText('Open requests');

    await restartApp();

    expect(await screen.findAllByText('Requested')).toHaveLength(2);
    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  it('shows the timeline of an open request that was never opened', async () => {
    const request = await seedRequest({userId: user.id});
    await restartOffline('statusEvents');

    await pressButton(new RegExp(request.reference));

    expect(await screen.findByText('Booked by you')).toBeOnTheScreen();
  });

  it('shows a past request that was never opened', async () => {
    const request = await seedRequest({
      userId: user.id,
      status: 'cancelled',
      description: 'It hums.',
    });
    await restartOffline(request.reference);

    await pressTab('Requests');
    await pressTab('History');
    await pressButton(new RegExp(request.reference));

    expect(await screen.findByText('It hums.')).toBeOnTheScreen();
  });

  it('shows a paid bill that was never opened', async () => {
    await seedBill({userId: user.id, status: 'paid'});
    await restartOffline('bills?all');

    await pressTab('Requests');
    await pressButton('Bills');
    await pressButton(/\$68\.20/);

    expect(await screen.findByText('Sediment filter')).toBeOnTheScreen();
  });

  it('disables booking with a reason', async () => {
    await seedAsset({userId: user.id});

    await restartOffline();

    expect(await screen.findByRole('button', {name: 'Book service'})).toBeDisabled();
    expect(screen.getByText('Connect to the internet to book.')).toBeOnTheScreen();
  });

  it.each([
    ['corrupt', '{"version":1,"items":[{'],
    ['old-version', '{"version":0,"items":[],"skippedCount":0,"savedAt":0}'],
  ])('treats a %s cache entry as a cache miss', async (_, json) => {
    await restartOffline();
    await AsyncStorage.setItem(`user/${user.id}/cache/assets?all`, json);

    await restartApp();

    expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
  });
});

describe('a change that happened during an outage', () => {
  let request;
  let reachabilitySpy;

  beforeEach(async () => {
    // An unreachable server would start the periodic reconnect, which also delivers the change.
    reachabilitySpy = jest
      .spyOn(connection, 'subscribeToServerReachability')
      .mockImplementation((_, listener) => {
        listener(true);
        return () => {};
      });
    request = await seedRequest({userId: user.id});
    await renderApp(user);
    await screen.findByText('Awaiting confirmation');
  });

  afterEach(() => reachabilitySpy.mockRestore());

  it('shows after a reconnect', async () => {
    await disconnectNetwork();
    await updateDocument(`requests/${request.id}`, {status: 'confirmed'});

    reportNetworkConnected();

    expect(await screen.findByText('Your visit is confirmed')).toBeOnTheScreen();
  });

  it('shows after a return to the foreground', async () => {
    await disableNetwork(firebase.firestore);
    await updateDocument(`requests/${request.id}`, {status: 'confirmed'});

    returnToForeground();

    expect(await screen.findByText('Your visit is confirmed')).toBeOnTheScreen();
  });
});

describe('a storage failure', () => {
  const {setItem, getAllKeys} = AsyncStorage;

  afterEach(() => {
    Object.assign(AsyncStorage, {setItem, getAllKeys});
  });

  it('on a write leaves the app working', async () => {
    spyOnErrorLog();
    AsyncStorage.setItem = () => Promise.reject(new Error('Disk full'));
    await seedRequest({userId: user.id});

    await renderApp(user);

    expect(await screen.findByText('Awaiting confirmation')).toBeOnTheScreen();
  });

  it('at start-up shows the crash screen, whose Restart recovers', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    AsyncStorage.getAllKeys = jest
      .fn(getAllKeys)
      .mockRejectedValueOnce(new Error('Database locked'));
    await renderApp(user);

    await pressButton('Restart');

    expect(await screen.findByText('Hello, Asha')).toBeOnTheScreen();
    consoleError.mockRestore();
  });
});
