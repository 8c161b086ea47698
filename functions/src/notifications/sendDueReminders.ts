import {
  MODIFIABLE_STATUSES,
  notificationSchema,
  serviceRequestSchema,
  userSchema,
  type ServiceRequest,
} from '@permea/domain';
import {Timestamp, type Query, type QuerySnapshot} from 'firebase-admin/firestore';
import type {Context} from '../context';
import {findDocumentsById, parseDocuments} from '../firestore/documents';
import {getProvider} from '../firestore/provider';
import {findRequestAssets} from '../firestore/requestAssets';
import {deliverNotifications, type OutgoingNotification} from './deliverNotifications';
import {FIRST_REMINDER_OFFSET_MS, formatReminder, getDueReminderId} from './reminders';

const PAGE_SIZE = 500;
// Each e-mail opens a connection, and SMTP servers limit the connections of one client.
const BATCH_SIZE = 10;

async function filterPendingRequests(
  context: Context,
  requests: ServiceRequest[],
  nowMs: number,
): Promise<ServiceRequest[]> {
  const ids = requests.map(request => getDueReminderId(request, nowMs));
  const sentReminders = await findDocumentsById(context, notificationSchema, 'notifications', ids);
  return requests.filter(request => !sentReminders.has(getDueReminderId(request, nowMs)));
}

async function createReminders(
  context: Context,
  requests: ServiceRequest[],
  nowMs: number,
): Promise<OutgoingNotification[]> {
  const userIds = requests.map(request => request.userId);
  const [{timeZone}, users, assets] = await Promise.all([
    getProvider(context),
    findDocumentsById(context, userSchema, 'users', userIds),
    findRequestAssets(context, requests),
  ]);

  return requests.flatMap(request => {
    const user = users.get(request.userId);
    if (!user) {
      return [];
    }
    const asset = assets.get(request.id);
    return {
      ...formatReminder({request, asset, language: user.language, timeZone, nowMs}),
      id: getDueReminderId(request, nowMs),
      kind: 'reminder',
      user,
      request,
    };
  });
}

async function sendReminders(context: Context, reminders: OutgoingNotification[]): Promise<void> {
  for (let index = 0; index < reminders.length; index += BATCH_SIZE) {
    const batch = reminders.slice(index, index + BATCH_SIZE);
    // The next run retries a reminder that has no record.
    await deliverNotifications(context, batch).catch(error => {
      const requestIds = batch.map(({request}) => request.id).join(', ');
      context.logger.error(`Failed to write a reminder among requestIds ${requestIds}`, error);
    });
  }
}

/** Sends each upcoming visit's latest due reminder, unless it has been sent. */
export async function sendDueReminders(context: Context): Promise<void> {
  const nowMs = context.getNowMs();
  const query = context.firestore
    .collection('requests')
    .where('status', 'in', MODIFIABLE_STATUSES)
    .where('slotStart', '>', Timestamp.fromMillis(nowMs))
    .where('slotStart', '<=', Timestamp.fromMillis(nowMs + FIRST_REMINDER_OFFSET_MS))
    .orderBy('slotStart')
    .limit(PAGE_SIZE);

  let pageQuery: Query | undefined = query;
  while (pageQuery) {
    const {docs}: QuerySnapshot = await pageQuery.get();
    const requests = parseDocuments(context, serviceRequestSchema, docs);
    const pendingRequests = await filterPendingRequests(context, requests, nowMs);
    await sendReminders(context, await createReminders(context, pendingRequests, nowMs));
    pageQuery = docs.length === PAGE_SIZE ? query.startAfter(docs.at(-1)) : undefined;
  }
}
