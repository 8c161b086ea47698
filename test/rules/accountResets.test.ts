import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {OWNER_ID, setUpRulesEnvironment} from './rulesEnvironment';

const {createOwnerClient, seedDocument} = setUpRulesEnvironment('resets');

beforeEach(() => seedDocument(`accountResets/${OWNER_ID}`, {resetAtMs: 100_000}));

function readProfile(tokenClaims) {
  return createOwnerClient(tokenClaims).doc(`users/${OWNER_ID}`).get();
}

it('denies an unverified token from before the reset', () =>
  assertFails(readProfile({email_verified: false, auth_time: 100})));

it('allows an unverified token from after the reset', () =>
  assertSucceeds(readProfile({email_verified: false, auth_time: 101})));

it('allows a verified token from the second of the reset', () =>
  assertSucceeds(readProfile({email_verified: true, auth_time: 100})));
