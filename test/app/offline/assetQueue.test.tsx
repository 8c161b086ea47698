import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen, waitFor} from '@testing-library/react-native';
import * as assetService from '../../../src/services/assets';
import {adminFirestore} from '../../helpers/admin';
import {
  createTestUser,
  generateDocumentId,
  getAsset,
  getUserAssets,
  seedAsset,
  seedRequest,
  updateDocument,
} from '../../helpers/seed';
import {
  addAsset,
  disconnectNetwork,
  fillField,
  pressButton,
  pressTab,
  renderApp,
  reportNetworkConnected,
  restartApp,
  spyOnErrorLog,
} from '../helpers';

let user;
let asset;

beforeEach(async () => {
  user = await createTestUser();
  asset = await seedAsset({userId: user.id, nickname: 'Kitchen RO'});
  await renderApp(user, {name: 'Assets'});
  await screen.findByText('Kitchen RO');
  await disconnectNetwork();
});

async function addUnsyncedAsset(nickname) {
  await addAsset(nickname);
  await screen.findByText(nickname);
}

async function openEditForm(nickname) {
  await pressButton(new RegExp(nickname));
  await pressButton('Edit asset');
}

async function editModel(nickname, model) {
  await openEditForm(nickname);
  await fillField('Model', model);
  await pressButton('Save asset');
  await screen.findByLabelText('Search assets');
}

async function deleteAsset(nickname) {
  await openEditForm(nickname);
  await pressButton('Delete asset');
  await pressButton('Delete');
}

const getQueueKey = () => `user/${user.id}/assetQueue`;

async function flushQueue() {
  reportNetworkConnected();
  await waitFor(async () =>
    expect(await AsyncStorage.getItem(getQueueKey())).toContain('"pendingMutations":[]'),
  );
}

/** Flushes the queue, runs `beforeReplay`, and restarts as if the app had crashed before any acknowledgement. */
async function replayQueue(beforeReplay = async () => {}) {
  const storedQueue = await AsyncStorage.getItem(getQueueKey());
  await flushQueue();
  await beforeReplay();
  await AsyncStorage.setItem(getQueueKey(), storedQueue);
  await restartApp();
  await flushQueue();
}

async function findStoredAssets(nickname) {
  return (await getUserAssets(user.id)).filter(stored => stored.nickname === nickname);
}

it('shows an asset that was added offline as not synced, also after a restart', async () => {
  await addUnsyncedAsset('Plant skid');

  await restartApp();
  await pressTab('Assets');

  expect(await screen.findByRole('button', {name: /Plant skid/})).toHaveTextContent(/Not synced/);
});

it('hides an asset that was deleted offline', async () => {
  await deleteAsset('Kitchen RO');

  expect(await screen.findByText('Add your first asset to book a service')).toBeOnTheScreen();
});

it('sends the mutations in order on reconnect', async () => {
  await addUnsyncedAsset('Plant skid');
  await editModel('Plant skid', 'First');
  await editModel('Plant skid', 'Second');
  await deleteAsset('Kitchen RO');

  await flushQueue();

  expect(await getUserAssets(user.id)).toMatchObject([{nickname: 'Plant skid', model: 'Second'}]);
});

it('sends a queue that was stored in format version 1', async () => {
  const assetId = generateDocumentId();
  const mutation = {
    id: 'mutation',
    kind: 'create',
    assetId,
    fields: {type: 'skid', nickname: 'Plant skid'},
    changedKeys: [],
  };
  await AsyncStorage.setItem(
    getQueueKey(),
    JSON.stringify({version: 1, state: {pendingMutations: [mutation], rejectedMutations: []}}),
  );

  await restartApp();
  await flushQueue();

  expect(await getAsset(assetId)).toMatchObject({nickname: 'Plant skid'});
});

it('duplicates nothing when a create is replayed', async () => {
  await addUnsyncedAsset('Plant skid');

  await replayQueue();

  expect(await findStoredAssets('Plant skid')).toHaveLength(1);
  expect(await AsyncStorage.getItem(getQueueKey())).toContain('"rejectedMutations":[]');
});

it('does not recreate an asset that was deleted before its create is replayed', async () => {
  await addUnsyncedAsset('Plant skid');

  await replayQueue(async () => {
    const [{id}] = await findStoredAssets('Plant skid');
    await adminFirestore.doc(`assets/${id}`).delete();
    await waitFor(async () =>
      expect((await adminFirestore.doc(`assetTombstones/${id}`).get()).exists).toBe(true),
    );
  });

  expect(await findStoredAssets('Plant skid')).toEqual([]);
});

it("keeps another device's edit to a different field", async () => {
  await editModel('Kitchen RO', 'PureFlow 700');
  await updateDocument(`assets/${asset.id}`, {brand: 'Northfield'});

  await flushQueue();

  expect(await getAsset(asset.id)).toMatchObject({model: 'PureFlow 700', brand: 'Northfield'});
});

describe('a mutation that fails with a transient error', () => {
  const RETRY_DELAY_MS = 5_000;
  const originalSetTimeout = globalThis.setTimeout;
  let sendSpy;

  beforeEach(() => {
    spyOnErrorLog();
    sendSpy = jest
      .spyOn(assetService, 'sendAssetMutation')
      .mockRejectedValueOnce(new Error('Injected failure'));
    // Skips only the retry delay: Jest's fake timers would also stop Firestore's transport.
    globalThis.setTimeout = (callback, delayMs, ...args) =>
      originalSetTimeout(callback, delayMs === RETRY_DELAY_MS ? 0 : delayMs, ...args);
  });

  afterEach(() => {
    sendSpy.mockRestore();
    globalThis.setTimeout = originalSetTimeout;
  });

  it('is sent again', async () => {
    await addUnsyncedAsset('Plant skid');

    await flushQueue();

    expect(sendSpy).toHaveBeenCalledTimes(2);
    expect(await findStoredAssets('Plant skid')).toHaveLength(1);
  });
});

describe('a delete of an asset that has since been booked', () => {
  beforeEach(async () => {
    await deleteAsset('Kitchen RO');
    await seedRequest({userId: user.id, assetId: asset.id});
  });

  it('restores the asset and tells the user', async () => {
    await flushQueue();

    expect(await screen.findByText('Kitchen RO')).toBeOnTheScreen();
    expect(screen.getAllByText(/Kitchen RO was not deleted/)[0]).toBeOnTheScreen();
  });

  it('does not block the next mutation', async () => {
    await addUnsyncedAsset('Plant skid');

    await flushQueue();

    expect(await findStoredAssets('Plant skid')).toHaveLength(1);
  });
});

describe('an edit of an asset that was deleted elsewhere', () => {
  beforeEach(async () => {
    await editModel('Kitchen RO', 'PureFlow 700');
    await adminFirestore.doc(`assets/${asset.id}`).delete();
    await flushQueue();
  });

  it('does not recreate the asset', async () => {
    expect(await getUserAssets(user.id)).toEqual([]);
  });

  it('can be saved as a new asset', async () => {
    await pressButton('Save as new asset');
    await flushQueue();

    expect(await getUserAssets(user.id)).toMatchObject([
      {nickname: 'Kitchen RO', model: 'PureFlow 700'},
    ]);
  });
});
