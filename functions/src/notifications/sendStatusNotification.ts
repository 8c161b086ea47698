import {userSchema, type Asset, type ServiceRequest, type StatusEvent} from '@permea/domain';
import type {Context} from '../context';
import {findDocumentsById} from '../firestore/documents';
import {getProvider} from '../firestore/provider';
import {getMessages, localizeVisit} from '../i18n/localizeVisit';
import {deliverNotification} from './deliverNotification';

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

  const {language} = user;
  const messages = getMessages(language);
  const visit = localizeVisit({request, asset, language, timeZone, nowMs: context.getNowMs()});
  await deliverNotification(context, {
    id: `${request.id}_${event.id}`,
    kind: 'status',
    requestStatus: event.status,
    title: messages.statusTitles[event.status],
    body: messages.statusBodies[event.status](visit),
    user,
    request,
  });
}
