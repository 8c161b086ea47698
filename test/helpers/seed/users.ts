import type {User} from '@permea/domain';
import {adminAuth} from '../admin';
import {generateDocumentId, writeDocument} from './documents';

export const TEST_ADDRESS = {line: '18 Lakeview Road', city: 'Springfield', postcode: '62704'};
export const OTHER_ADDRESS = {line: '4 Mill Lane', city: 'Decatur', postcode: '62521'};

type Credentials = {id: string; email: string; password: string};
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
