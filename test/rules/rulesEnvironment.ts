import {readFileSync} from 'node:fs';
import path from 'node:path';
import {initializeTestEnvironment, type RulesTestEnvironment} from '@firebase/rules-unit-testing';
import {setLogLevel} from 'firebase/firestore';
import {LOCAL_HOST, PORTS} from '../../dev/settings';

export const OWNER_ID = 'owner-id';
export const OWNER_EMAIL = 'owner@example.com';
export const OTHER_USER_ID = 'other-user-id';

export const NON_OWNERS = ['otherUser', 'signedOut'];
export const ALL_CLIENTS = ['owner', ...NON_OWNERS];

/**
 * Loads firestore.rules into the project `demo-rules-<name>` and clears it before each test.
 * `clients` holds a Firestore client for each name in `ALL_CLIENTS`.
 */
export function setUpRulesEnvironment(name: string) {
  let environment: RulesTestEnvironment;
  const clients = {};

  beforeAll(async () => {
    // The SDK logs a warning for each denied write.
    setLogLevel('silent');
    const rules = readFileSync(path.join(__dirname, '../../firestore.rules'), 'utf8');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${name}`,
      firestore: {host: LOCAL_HOST, port: PORTS.firestore, rules},
    });
    Object.assign(clients, {
      owner: environment.authenticatedContext(OWNER_ID, {email: OWNER_EMAIL}).firestore(),
      otherUser: environment
        .authenticatedContext(OTHER_USER_ID, {email: 'other@example.com'})
        .firestore(),
      signedOut: environment.unauthenticatedContext().firestore(),
    });
  });
  beforeEach(() => environment.clearFirestore());
  afterAll(() => environment.cleanup());

  function seedDocument(documentPath: string, data: object) {
    return environment.withSecurityRulesDisabled(context =>
      context.firestore().doc(documentPath).set(data),
    );
  }

  function createOwnerClient(tokenClaims: object) {
    return environment.authenticatedContext(OWNER_ID, tokenClaims).firestore();
  }

  return {clients, createOwnerClient, seedDocument};
}
