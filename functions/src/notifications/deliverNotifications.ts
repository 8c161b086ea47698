import type {Notification, ServiceRequest, User} from '@permea/domain';
import {GrpcStatus, Timestamp, type BulkWriter} from 'firebase-admin/firestore';
import {removePushToken} from '../account/pushTokens';
import type {PushSender} from '../adapters/PushSender';
import {findAuthUser} from '../auth/sessions';
import type {Context} from '../context';
import {ignoreErrorCode} from '../errors';
import {getMessages} from '../i18n/getMessages';

/** `id` must be deterministic: its record is what prevents a second delivery. */
export type OutgoingNotification = Pick<
  Notification,
  'id' | 'kind' | 'requestStatus' | 'title' | 'body'
> & {
  user: User;
  request: ServiceRequest;
};

function isNotificationEnabled({user, kind}: OutgoingNotification): boolean {
  const isPreferenceOn = kind === 'reminder' ? user.notifyAppointments : user.notifyStatus;
  return isPreferenceOn && user.deletionRequestedAt === undefined;
}

/** Returns false if the record already exists. */
async function createRecord(
  context: Context,
  writer: BulkWriter,
  notification: OutgoingNotification,
): Promise<boolean> {
  const {id, user, request, ...content} = notification;
  const writeResult = await ignoreErrorCode(
    GrpcStatus.ALREADY_EXISTS,
    writer.create(context.firestore.doc(`notifications/${id}`), {
      ...content,
      userId: user.id,
      requestId: request.id,
      sentAt: Timestamp.fromMillis(context.getNowMs()),
      read: false,
    }),
  );
  return writeResult !== undefined;
}

async function sendPush(
  context: Context,
  pushSender: PushSender,
  pushToken: string,
  {id, user, request, title, body}: OutgoingNotification,
): Promise<void> {
  const data = {notificationId: id, requestId: request.id};
  if ((await pushSender.send(pushToken, title, body, data)) === 'unregistered') {
    await removePushToken(context, user.id, pushToken);
  }
}

async function sendEmail(
  context: Context,
  {user, request, title, body}: OutgoingNotification,
): Promise<void> {
  const authUser = await findAuthUser(context, user.id);
  // An unverified address may belong to someone else.
  if (!authUser?.email || !authUser.emailVerified) {
    return;
  }
  const messages = getMessages(user.language);
  await context.mailer.send({
    to: authUser.email,
    subject: `${title} (${request.reference})`,
    text: [body, messages.formatReference(request.reference), messages.emailFooter].join('\n\n'),
  });
}

/** Sends by push, or else by e-mail. A failure is only logged. */
async function sendMessage(context: Context, notification: OutgoingNotification): Promise<void> {
  const {pushSender} = context;
  const {pushTokens} = notification.user;
  const deliveries =
    pushSender && pushTokens.length > 0
      ? pushTokens.map(pushToken => sendPush(context, pushSender, pushToken, notification))
      : [sendEmail(context, notification)];

  for (const result of await Promise.allSettled(deliveries)) {
    if (result.status === 'rejected') {
      context.logger.error(`Failed to send notificationId ${notification.id}`, result.reason);
    }
  }
}

/** Writes the records in bulk, then sends each new one. Rejects if a record was not written. */
export async function deliverNotifications(
  context: Context,
  notifications: OutgoingNotification[],
): Promise<void> {
  const writer = context.firestore.bulkWriter();
  const deliveries = notifications.filter(isNotificationEnabled).map(async notification => {
    if (await createRecord(context, writer, notification)) {
      await sendMessage(context, notification);
    }
  });
  // Every delivery settles before a rejection can end the function's invocation.
  await Promise.allSettled([writer.close(), ...deliveries]);
  await Promise.all(deliveries);
}
