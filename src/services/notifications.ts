import {notificationSchema} from '@permea/domain';
import {
  collection,
  doc,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore';
import type {PushMessage} from '../platform/PushClient';
import {logError} from '../utils/logError';
import type {FirebaseClients} from './firebase';
import {PAGE_SIZE} from './queries/definitions';
import {parseDocuments} from './queries/subscribeToQuery';
import {subscribeToSession} from './session';
import {waitForWrite} from './timeout';

type MessageListener = (message: PushMessage) => void;

function subscribeForUser(
  {firestore}: FirebaseClients,
  userId: string,
  listener: MessageListener,
): () => void {
  // Undefined until the first server snapshot, whose notifications predate the subscription.
  let knownIds: Set<string> | undefined;

  return onSnapshot(
    query(
      collection(firestore, 'notifications'),
      where('userId', '==', userId),
      orderBy('sentAt', 'desc'),
      limit(PAGE_SIZE),
    ),
    {includeMetadataChanges: true},
    snapshot => {
      if (snapshot.metadata.fromCache) {
        return;
      }
      const notifications = parseDocuments(snapshot.docs, notificationSchema);
      notifications
        .filter(({id, read}) => knownIds !== undefined && !knownIds.has(id) && !read)
        .reverse()
        .forEach(({id, title, body, requestId}) =>
          listener({title, body, data: {notificationId: id, requestId}}),
        );
      knownIds = new Set(notifications.map(({id}) => id));
    },
    error => logError(`Failed to listen to the notifications of userId ${userId}`, error),
  );
}

/** Reports each notification that is created for the signed-in user while the subscription lasts. */
export function subscribeToNewNotifications(
  firebase: FirebaseClients,
  listener: MessageListener,
): () => void {
  let userId: string | undefined;
  let unsubscribeFromUser: (() => void) | undefined;

  const unsubscribeFromSession = subscribeToSession(firebase, session => {
    if (session?.userId !== userId) {
      userId = session?.userId;
      unsubscribeFromUser?.();
      unsubscribeFromUser =
        userId === undefined ? undefined : subscribeForUser(firebase, userId, listener);
    }
  });

  return () => {
    unsubscribeFromSession();
    unsubscribeFromUser?.();
  };
}

/** Does not wait for the server: offline, the write stays pending until the connection returns. */
export function markNotificationRead({firestore}: FirebaseClients, notificationId: string): void {
  updateDoc(doc(firestore, 'notifications', notificationId), {read: true}).catch(error =>
    logError(`Failed to mark notificationId ${notificationId} as read`, error),
  );
}

/** Writes one page per batch until `userId` has no unread notification. */
export async function markAllNotificationsRead(
  firebase: FirebaseClients,
  userId: string,
): Promise<void> {
  const {docs} = await getDocsFromServer(
    query(
      collection(firebase.firestore, 'notifications'),
      where('userId', '==', userId),
      where('read', '==', false),
      limit(PAGE_SIZE),
    ),
  );
  const batch = writeBatch(firebase.firestore);
  docs.forEach(({ref}) => batch.update(ref, {read: true}));
  await waitForWrite(firebase, batch.commit());

  if (docs.length === PAGE_SIZE) {
    await markAllNotificationsRead(firebase, userId);
  }
}
