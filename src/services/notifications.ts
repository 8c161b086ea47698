import {notificationSchema} from '@permea/domain';
import {collection, limit, onSnapshot, orderBy, query, where} from 'firebase/firestore';
import type {PushMessage} from '../platform/PushClient';
import {logError} from '../utils/logError';
import type {FirebaseClients} from './firebase';
import {PAGE_SIZE} from './queries/definitions';
import {parseDocuments} from './queries/subscribeToQuery';
import {subscribeToSession} from './session';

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
