import {userSchema, type Asset, type ServiceRequest, type StatusEvent} from '@permea/domain';
import {Timestamp} from 'firebase-admin/firestore';
import type {Context} from '../context';
import {findDocumentById} from '../firestore/documents';
import {getProvider} from '../firestore/provider';
import {deliverNotifications} from './deliverNotifications';
import {formatStatusNotification} from './formatStatusNotification';

type StatusChange = {request: ServiceRequest; asset: Asset | undefined; event: StatusEvent};

async function hasLaterReschedule(
  {firestore}: Context,
  {request, event}: StatusChange,
): Promise<boolean> {
  const {docs} = await firestore
    .collection(`requests/${request.id}/statusEvents`)
    .where('at', '>', Timestamp.fromMillis(event.at))
    .get();
  // `event.at` is truncated to milliseconds, so the result can include the event itself.
  return docs.some(snapshot => snapshot.id !== event.id && snapshot.get('status') === 'requested');
}

export async function sendStatusNotification(
  context: Context,
  statusChange: StatusChange,
): Promise<void> {
  const {request, asset, event} = statusChange;
  const [{timeZone}, user, isSuperseded] = await Promise.all([
    getProvider(context),
    findDocumentById(context, userSchema, 'users', request.userId),
    hasLaterReschedule(context, statusChange),
  ]);
  if (!user) {
    return;
  }

  const visit = {request, asset, language: user.language, timeZone, nowMs: context.getNowMs()};
  const content = formatStatusNotification(visit, event, {isSuperseded});
  await deliverNotifications(context, [{...content, user, request}]);
}
