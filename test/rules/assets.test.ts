import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {
  ASSET_TYPES,
  assetInputSchema,
  CLOSED_STATUSES,
  MAX_SERVICE_INTERVAL_MONTHS,
  OPEN_STATUSES,
  TEXT_LIMITS,
} from '@permea/domain';
import {deleteField, serverTimestamp} from 'firebase/firestore';
import {TEST_ADDRESS} from '../helpers/addresses';
import {createLongestAddress, INVALID_ADDRESSES, omitField, SAMPLE_CHARACTERS} from './fieldValues';
import {NON_OWNERS, OTHER_USER_ID, OWNER_ID, setUpRulesEnvironment} from './rulesEnvironment';

const {clients, seedDocument} = setUpRulesEnvironment('assets');

const ASSET_PATH = 'assets/asset-1';
const ASSET = {
  userId: OWNER_ID,
  type: 'skid',
  nickname: 'Plant skid',
  createdAt: serverTimestamp(),
  updatedAt: serverTimestamp(),
};

const OPTIONAL_VALUES = {
  brand: 'Northfield',
  model: '1000 LPH',
  serialNumber: 'NF-1354-00872',
  installDate: '2025-03-31',
  locationNote: 'Basement\nPlant room',
  address: TEST_ADDRESS,
  serviceIntervalMonths: 1,
};

const TEXT_FIELDS = ['nickname', 'brand', 'model', 'serialNumber', 'locationNote'];

const PROTECTED_FIELDS = [
  ['userId', OTHER_USER_ID],
  ['lastServiceAt', serverTimestamp()],
  ['lastMaintenanceAt', serverTimestamp()],
  ['latestRequestId', 'request-1'],
  ['createdAt', new Date(0)],
  ['updatedAt', new Date(0)],
  ['warrantyPlan', 'premium'],
];

const INVALID_FIELDS = [
  ['type', 'boiler'],
  ['type', null],
  ['nickname', ''],
  ['nickname', null],
  ['brand', 7],
  ['installDate', '3 March 2025'],
  ['installDate', '2025-13-01'],
  ['installDate', new Date(0)],
  ['serviceIntervalMonths', 0],
  ['serviceIntervalMonths', MAX_SERVICE_INTERVAL_MONTHS + 1],
  ['serviceIntervalMonths', 1.5],
  ['serviceIntervalMonths', '6'],
];

function createAsset(fields, clientName = 'owner') {
  return clients[clientName].doc(ASSET_PATH).set({...ASSET, ...fields});
}

function updateAsset(fields, clientName = 'owner') {
  return clients[clientName].doc(ASSET_PATH).update({updatedAt: serverTimestamp(), ...fields});
}

function deleteAsset(clientName = 'owner') {
  return clients[clientName].doc(ASSET_PATH).delete();
}

function createLongestInput(character) {
  return assetInputSchema.parse({
    ...Object.fromEntries(TEXT_FIELDS.map(field => [field, character.repeat(TEXT_LIMITS[field])])),
    type: 'vessel',
    installDate: '2024-02-29',
    address: createLongestAddress(character),
    serviceIntervalMonths: MAX_SERVICE_INTERVAL_MONTHS,
  });
}

describe('create', () => {
  it.each(ASSET_TYPES)('allows the owner to create a %s', type =>
    assertSucceeds(createAsset({type})),
  );

  it.each(NON_OWNERS)('is denied to %s', name => assertFails(createAsset({}, name)));

  it('is denied for the id of a deleted asset', async () => {
    await seedDocument('assetTombstones/asset-1', {});

    await assertFails(createAsset({}));
  });

  it.each(SAMPLE_CHARACTERS)('allows the longest form input made of %s', character =>
    assertSucceeds(createAsset(createLongestInput(character))),
  );

  it.each(Object.keys(OPTIONAL_VALUES))('allows a null %s', field =>
    assertSucceeds(createAsset({[field]: null})),
  );

  it.each(Object.keys(ASSET))('requires %s', field =>
    assertFails(clients.owner.doc(ASSET_PATH).set(omitField(ASSET, field))),
  );

  it.each(PROTECTED_FIELDS)('denies a client-chosen %s', (field, value) =>
    assertFails(createAsset({[field]: value})),
  );

  it.each(INVALID_FIELDS)('denies %s = %j', (field, value) =>
    assertFails(createAsset({[field]: value})),
  );

  describe.each(TEXT_FIELDS)('%s', field => {
    it.each(SAMPLE_CHARACTERS)('is denied one %s above its limit', character =>
      assertFails(createAsset({[field]: character.repeat(TEXT_LIMITS[field] + 1)})),
    );
  });
});

describe('update', () => {
  beforeEach(() => seedDocument(ASSET_PATH, ASSET));

  it.each(Object.entries(OPTIONAL_VALUES))('allows the owner to set %s', (field, value) =>
    assertSucceeds(updateAsset({[field]: value})),
  );

  it.each(NON_OWNERS)('is denied to %s', name =>
    assertFails(updateAsset({nickname: 'Skid 2'}, name)),
  );

  it('denies another user a transfer of ownership', () =>
    assertFails(updateAsset({userId: OTHER_USER_ID}, 'otherUser')));

  it.each(SAMPLE_CHARACTERS)('allows changing every field to its limit in %s', character =>
    assertSucceeds(updateAsset(createLongestInput(character))),
  );

  it.each(Object.keys(OPTIONAL_VALUES))('allows clearing %s with null', async field => {
    await seedDocument(ASSET_PATH, {...ASSET, ...OPTIONAL_VALUES});

    await assertSucceeds(updateAsset({[field]: null}));
  });

  it.each(PROTECTED_FIELDS)('denies a client-chosen %s', (field, value) =>
    assertFails(updateAsset({[field]: value})),
  );

  it.each(INVALID_FIELDS)('denies %s = %j', (field, value) =>
    assertFails(updateAsset({[field]: value})),
  );

  it.each(TEXT_FIELDS)('denies a %s above its limit', field =>
    assertFails(updateAsset({[field]: 'a'.repeat(TEXT_LIMITS[field] + 1)})),
  );

  it.each(INVALID_ADDRESSES)('denies an address that %s', (_description, address) =>
    assertFails(updateAsset({address})),
  );

  it.each(Object.keys(ASSET))('denies removing %s', field =>
    assertFails(updateAsset({[field]: deleteField()})),
  );

  it('denies clearing latestRequestId', async () => {
    await seedDocument(ASSET_PATH, {...ASSET, latestRequestId: 'request-1'});

    await assertFails(updateAsset({latestRequestId: null}));
  });

  it('does not validate unchanged fields', async () => {
    await seedDocument(ASSET_PATH, {...ASSET, id: 'asset-1', nickname: 'a'.repeat(90)});

    await assertSucceeds(updateAsset({brand: 'Northfield'}));
  });
});

describe('delete', () => {
  async function seedAssetWithRequest(status) {
    await seedDocument(ASSET_PATH, {...ASSET, latestRequestId: 'request-1'});
    await seedDocument('requests/request-1', {userId: OWNER_ID, status});
  }

  it.each([{}, {latestRequestId: null}, {latestRequestId: 'missing'}])(
    'is allowed to the owner of an asset with %j',
    async fields => {
      await seedDocument(ASSET_PATH, {...ASSET, ...fields});

      await assertSucceeds(deleteAsset());
    },
  );

  it.each(NON_OWNERS)('is denied to %s', async name => {
    await seedDocument(ASSET_PATH, ASSET);

    await assertFails(deleteAsset(name));
  });

  it.each(OPEN_STATUSES)('is denied while the latest request is %s', async status => {
    await seedAssetWithRequest(status);

    await assertFails(deleteAsset());
  });

  it.each(CLOSED_STATUSES)('is allowed once the latest request is %s', async status => {
    await seedAssetWithRequest(status);

    await assertSucceeds(deleteAsset());
  });

  it('of a missing asset is allowed when signed in', () => assertSucceeds(deleteAsset()));

  it('of a missing asset is denied when signed out', () => assertFails(deleteAsset('signedOut')));
});
