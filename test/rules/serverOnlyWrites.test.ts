import {assertFails} from '@firebase/rules-unit-testing';
import {ALL_CLIENTS, OWNER_ID, setUpRulesEnvironment} from './rulesEnvironment';

const {clients, seedDocument} = setUpRulesEnvironment('server-only');

beforeEach(() =>
  Promise.all(
    ['requests/parent', 'bills/parent'].map(parentPath =>
      seedDocument(parentPath, {userId: OWNER_ID}),
    ),
  ),
);

describe.each([
  ['requests/request-1', {status: 'cancelled'}],
  ['requests/parent/statusEvents/event-1', {status: 'cancelled', by: 'customer'}],
  ['slots/slot-1', {booked: 1}],
  ['bills/bill-1', {status: 'paid'}],
  ['bills/parent/redemptions/redemption-1', {amount: 20}],
  ['giftCards/card-1', {balance: 500}],
  ['articles/article-1', {title: 'Changed'}],
  ['settings/provider', {supportPhone: '+12175550199'}],
  [`accountResets/${OWNER_ID}`, {resetAtMs: 0}],
  ['assetTombstones/asset-1', {}],
  ['invoices/bill-1', {parties: {}}],
  ['requestReferences/SR-24117', {requestId: 'request-1'}],
  ['signInCodes/code-1', {attemptCount: 0}],
  ['rateLimits/limit-1', {count: 0}],
])('%s', (documentPath, fields) => {
  it.each(ALL_CLIENTS)('denies create to %s', name =>
    assertFails(clients[name].doc(documentPath).set({userId: OWNER_ID, ...fields})),
  );

  describe('when it exists', () => {
    beforeEach(() => seedDocument(documentPath, {userId: OWNER_ID}));

    it.each(ALL_CLIENTS)('denies update to %s', name =>
      assertFails(clients[name].doc(documentPath).update(fields)),
    );

    it.each(ALL_CLIENTS)('denies delete to %s', name =>
      assertFails(clients[name].doc(documentPath).delete()),
    );
  });
});
