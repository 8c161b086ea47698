import type {Language, ProfileInput, User} from '@permea/domain';
import {
  doc,
  getDocFromCache,
  runTransaction,
  serverTimestamp,
  updateDoc,
  type DocumentReference,
} from 'firebase/firestore';
import {callFunction} from './callables';
import type {FirebaseClients} from './firebase';
import type {Session} from './session';
import {waitForWrite} from './timeout';

export type NotificationPreference = 'notifyAppointments' | 'notifyStatus';

type ProfileChanges = Partial<Pick<User, keyof ProfileInput | NotificationPreference | 'language'>>;

function getProfileReference({firestore}: FirebaseClients, userId: string): DocumentReference {
  return doc(firestore, 'users', userId);
}

/** Safe to repeat. Unlike `setDoc`, a transaction reaches listeners only after it has committed. */
export function createProfile(
  firebase: FirebaseClients,
  {userId, email}: Session,
  fields: ProfileInput & {language: Language},
): Promise<void> {
  const reference = getProfileReference(firebase, userId);
  const write = runTransaction(firebase.firestore, async transaction => {
    if ((await transaction.get(reference)).exists()) {
      transaction.update(reference, fields);
      return;
    }
    transaction.set(reference, {
      ...fields,
      authId: userId,
      email,
      pushTokens: [],
      notifyAppointments: true,
      notifyStatus: true,
      createdAt: serverTimestamp(),
    });
  });
  return waitForWrite(firebase, write);
}

export function updateProfile(
  firebase: FirebaseClients,
  userId: string,
  changes: ProfileChanges,
): Promise<void> {
  return waitForWrite(firebase, updateDoc(getProfileReference(firebase, userId), changes));
}

/** Also resolves when the response is lost but the profile's listener has `deletionRequestedAt`. */
export async function requestAccountDeletion(
  firebase: FirebaseClients,
  userId: string,
): Promise<void> {
  try {
    await callFunction(firebase, 'requestAccountDeletion', undefined);
  } catch (error) {
    const profile = await getDocFromCache(getProfileReference(firebase, userId));
    if (!profile.get('deletionRequestedAt')) {
      throw error;
    }
  }
}
