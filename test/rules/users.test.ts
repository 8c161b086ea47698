import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {LANGUAGES, profileInputSchema, TEXT_LIMITS} from '@permea/domain';
import {deleteField, serverTimestamp} from 'firebase/firestore';
import {TEST_ADDRESS} from '../helpers/addresses';
import {createLongestAddress, INVALID_ADDRESSES, omitField, SAMPLE_CHARACTERS} from './fieldValues';
import {
  ALL_CLIENTS,
  NON_OWNERS,
  OTHER_USER_ID,
  OWNER_EMAIL,
  OWNER_ID,
  setUpRulesEnvironment,
} from './rulesEnvironment';

const {clients, seedDocument} = setUpRulesEnvironment('users');

const USER_PATH = `users/${OWNER_ID}`;
const USER = {
  authId: OWNER_ID,
  fullName: 'Asha Rao',
  email: OWNER_EMAIL,
  phone: '+12175550142',
  address: TEST_ADDRESS,
  notifyAppointments: true,
  notifyStatus: true,
  language: 'en',
  pushTokens: [],
  createdAt: serverTimestamp(),
};

const PROTECTED_FIELDS = [
  ['role', 'admin'],
  ['authId', OTHER_USER_ID],
  ['email', 'other@example.com'],
  ['pushTokens', ['token']],
  ['deletionRequestedAt', serverTimestamp()],
  ['createdAt', new Date(0)],
];

const INVALID_FIELDS = [
  ['fullName', ''],
  ['fullName', '  '],
  ['fullName', null],
  ['fullName', 'a'.repeat(TEXT_LIMITS.fullName + 1)],
  ['phone', '123456'],
  ['phone', '1234567890123456'],
  ['phone', '217 555 0142'],
  ['phone', 2175550142],
  ['address', null],
  ['notifyAppointments', 'true'],
  ['notifyStatus', null],
  ['language', 'fr'],
];

function getUserRef(clientName = 'owner') {
  return clients[clientName].doc(USER_PATH);
}

describe('without a profile', () => {
  it('allows the owner to get the missing document', () => assertSucceeds(getUserRef().get()));

  it.each(NON_OWNERS)('denies get to %s', name => assertFails(getUserRef(name).get()));

  it('allows the owner to create it', () => assertSucceeds(getUserRef().set(USER)));

  it.each(NON_OWNERS)('denies create to %s', name =>
    assertFails(getUserRef(name).set({...USER, email: 'other@example.com'})),
  );

  it('allows create without language', () =>
    assertSucceeds(getUserRef().set(omitField(USER, 'language'))));

  it.each(Object.keys(omitField(USER, 'language')))('denies create without %s', field =>
    assertFails(getUserRef().set(omitField(USER, field))),
  );

  it.each(PROTECTED_FIELDS)('denies create with a client-chosen %s', (field, value) =>
    assertFails(getUserRef().set({...USER, [field]: value})),
  );

  it.each(INVALID_FIELDS)('denies create with %s = %j', (field, value) =>
    assertFails(getUserRef().set({...USER, [field]: value})),
  );

  it.each(SAMPLE_CHARACTERS)('allows the longest form input made of %s', async character => {
    const input = profileInputSchema.parse({
      fullName: character.repeat(TEXT_LIMITS.fullName),
      phone: '+123456789012345',
      address: createLongestAddress(character),
    });

    await assertSucceeds(getUserRef().set({...USER, ...input}));
  });
});

describe('with a profile', () => {
  beforeEach(() => seedDocument(USER_PATH, USER));

  it('allows the owner to get it', () => assertSucceeds(getUserRef().get()));

  it.each(NON_OWNERS)('denies get to %s', name => assertFails(getUserRef(name).get()));

  it.each(ALL_CLIENTS)('denies list to %s', name =>
    assertFails(clients[name].collection('users').get()),
  );

  it.each(ALL_CLIENTS)('denies delete to %s', name => assertFails(getUserRef(name).delete()));

  it.each(NON_OWNERS)('denies update to %s', name =>
    assertFails(getUserRef(name).update({fullName: 'Sam Carter'})),
  );

  it.each([
    ['fullName', 'आशा राव'],
    ['phone', '5550142'],
    ['address', {...TEST_ADDRESS, line: 'Flat 2\n18 Lakeview Road', lat: null, lng: null}],
    ['notifyAppointments', false],
    ['notifyStatus', false],
    ...LANGUAGES.map(language => ['language', language]),
  ])('allows the owner to set %s to %j', (field, value) =>
    assertSucceeds(getUserRef().update({[field]: value})),
  );

  it.each(PROTECTED_FIELDS)('denies an update of %s', (field, value) =>
    assertFails(getUserRef().update({[field]: value})),
  );

  it.each(INVALID_FIELDS)('denies setting %s to %j', (field, value) =>
    assertFails(getUserRef().update({[field]: value})),
  );

  it.each(INVALID_ADDRESSES)('denies an address that %s', (_description, address) =>
    assertFails(getUserRef().update({address})),
  );

  it.each(['fullName', 'phone', 'address', 'notifyStatus', 'pushTokens'])(
    'denies removing %s',
    field => assertFails(getUserRef().update({[field]: deleteField()})),
  );

  it('denies removing deletionRequestedAt', async () => {
    await seedDocument(USER_PATH, {...USER, deletionRequestedAt: new Date(0)});

    await assertFails(getUserRef().update({deletionRequestedAt: deleteField()}));
  });

  it('does not validate fields that an update leaves unchanged', async () => {
    await seedDocument(USER_PATH, {...USER, phone: '217-555-0142 ext. 9', customerNumber: 1042});

    await assertSucceeds(getUserRef().update({notifyStatus: false}));
  });
});
