import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {ALL_CLIENTS, NON_OWNERS, OWNER_ID, setUpRulesEnvironment} from './rulesEnvironment';

const {clients, seedDocument} = setUpRulesEnvironment('reads');

describe.each(['assets', 'requests', 'bills', 'giftCards', 'notifications'])('%s', collection => {
  const documentPath = `${collection}/document-1`;
  const queryByOwner = name =>
    clients[name].collection(collection).where('userId', '==', OWNER_ID).get();

  beforeEach(() => seedDocument(documentPath, {userId: OWNER_ID}));

  it('allows get to the owner', () => assertSucceeds(clients.owner.doc(documentPath).get()));

  it.each(NON_OWNERS)('denies get to %s', name =>
    assertFails(clients[name].doc(documentPath).get()),
  );

  it('allows the owner a query by userId', () => assertSucceeds(queryByOwner('owner')));

  it.each(NON_OWNERS)("denies %s a query by the owner's userId", name =>
    assertFails(queryByOwner(name)),
  );

  it.each(ALL_CLIENTS)('denies %s an unfiltered query', name =>
    assertFails(clients[name].collection(collection).get()),
  );

  it('allows get of a missing document when signed in', () =>
    assertSucceeds(clients.owner.doc(`${collection}/missing`).get()));

  it('denies get of a missing document when signed out', () =>
    assertFails(clients.signedOut.doc(`${collection}/missing`).get()));
});

describe.each([{}, {userId: null}])('an unclaimed gift card with %j', fields => {
  const code = 'ABCDEFGH2345JKMN';

  beforeEach(() => seedDocument('giftCards/card-1', {code, ...fields}));

  it('cannot be read by id', () => assertFails(clients.owner.doc('giftCards/card-1').get()));

  it.each([
    ['code', code],
    ['userId', null],
  ])('cannot be queried by %s', (field, value) =>
    assertFails(clients.owner.collection('giftCards').where(field, '==', value).get()),
  );
});

describe('statusEvents', () => {
  const collectionPath = 'requests/request-1/statusEvents';
  const getEvent = name => clients[name].doc(`${collectionPath}/event-1`).get();
  const queryTimeline = name => clients[name].collection(collectionPath).orderBy('at').get();

  beforeEach(async () => {
    await seedDocument('requests/request-1', {userId: OWNER_ID});
    await seedDocument(`${collectionPath}/event-1`, {status: 'requested', at: new Date(0)});
  });

  it("allows get to the request's owner", () => assertSucceeds(getEvent('owner')));

  it.each(NON_OWNERS)('denies get to %s', name => assertFails(getEvent(name)));

  it("allows list to the request's owner", () => assertSucceeds(queryTimeline('owner')));

  it.each(NON_OWNERS)('denies list to %s', name => assertFails(queryTimeline(name)));

  it('denies a collection group query', () =>
    assertFails(clients.owner.collectionGroup('statusEvents').get()));

  it('denies list of events whose request was deleted', async () => {
    await seedDocument('requests/deleted/statusEvents/event-1', {note: 'Gate code 4471'});

    await assertFails(clients.otherUser.collection('requests/deleted/statusEvents').get());
  });
});

describe.each(['slots', 'articles'])('%s', collection => {
  const documentPath = `${collection}/document-1`;

  beforeEach(() => seedDocument(documentPath, {}));

  it('allows get when signed in', () => assertSucceeds(clients.owner.doc(documentPath).get()));

  it('allows list when signed in', () =>
    assertSucceeds(clients.otherUser.collection(collection).get()));

  it('denies get when signed out', () => assertFails(clients.signedOut.doc(documentPath).get()));

  it('denies list when signed out', () =>
    assertFails(clients.signedOut.collection(collection).get()));
});

describe('settings/provider', () => {
  beforeEach(() => seedDocument('settings/provider', {name: 'Prairie Water Services'}));

  it.each(ALL_CLIENTS)('allows get to %s', name =>
    assertSucceeds(clients[name].doc('settings/provider').get()),
  );
});

describe.each([
  'settings',
  'bills/bill-1/redemptions',
  'accountResets',
  'assetTombstones',
  'invoices',
  'requestReferences',
  'signInCodes',
  'rateLimits',
])('server-only documents in %s', collectionPath => {
  // A rule could identify the owner by the document id or by the userId field.
  const documentPath = `${collectionPath}/${OWNER_ID}`;

  beforeEach(async () => {
    await seedDocument('bills/bill-1', {userId: OWNER_ID});
    await seedDocument(documentPath, {userId: OWNER_ID});
  });

  it.each(ALL_CLIENTS)('deny get to %s', name =>
    assertFails(clients[name].doc(documentPath).get()),
  );

  it.each(ALL_CLIENTS)('deny list to %s', name =>
    assertFails(clients[name].collection(collectionPath).where('userId', '==', OWNER_ID).get()),
  );
});
