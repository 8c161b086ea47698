import type {User} from '@permea/domain';
import {TEST_ADDRESS} from '../addresses';
import {adminAuth} from '../admin';
import {generateDocumentId, writeDocument} from './documents';

export type Credentials = {id: string; email: string; password: string};
type AuthFields = Partial<Credentials> & {emailVerified?: boolean};

/** Creates an account that has not completed profile setup. */
export async function createAuthUser({
  id = generateDocumentId(),
  email = `${id.toLowerCase()}@example.com`,
  password = 'test-password',
  emailVerified = true,
}: AuthFields = {}): Promise<Credentials> {
  await adminAuth.createUser({uid: id, email, password, emailVerified});
  return {id, email, password};
}

export async function createTestUser(
  fields: Partial<User> & AuthFields = {},
): Promise<User & Credentials> {
  const {password, emailVerified, ...userFields} = fields;
  const credentials = await createAuthUser(fields);
  const user = await writeDocument<User>('users', {
    id: credentials.id,
    authId: credentials.id,
    email: credentials.email,
    fullName: 'Asha Rao',
    phone: '+12175550142',
    address: TEST_ADDRESS,
    pushTokens: [],
    notifyAppointments: true,
    notifyStatus: true,
    createdAt: Date.now(),
    ...userFields,
  });
  return {...user, ...credentials};
}
