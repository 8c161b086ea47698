import {userSchema, type Asset, type ServiceRequest, type StatusEvent} from '@permea/domain';
import type {Context} from '../context';
import {findDocumentsById} from '../firestore/documents';
import {getProvider} from '../firestore/provider';
import {deliverNotifications} from './deliverNotifications';
import {formatStatusNotification} from './formatStatusNotification';

type StatusChange = {request: ServiceRequest; asset: Asset | undefined; event: StatusEvent};

export async function sendStatusNotification(
  context: Context,
  {request, asset, event}: StatusChange,
): Promise<void> {
  const [{timeZone}, users] = await Promise.all([
    getProvider(context),
    findDocumentsById(context, userSchema, 'users', [request.userId]),
  ]);
  const user = users.get(request.userId);
  if (!user) {
    return;
  }

  const visit = {request, asset, language: user.language, timeZone, nowMs: context.getNowMs()};
  await deliverNotifications(context, [{...formatStatusNotification(visit, event), user, request}]);
}
