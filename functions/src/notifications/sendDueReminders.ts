import {
  MODIFIABLE_STATUSES,
  notificationSchema,
  serviceRequestSchema,
  userSchema,
  type ServiceRequest,
} from '@permea/domain';
import {Timestamp} from 'firebase-admin/firestore';
import type {Context} from '../context';
import {findDocumentsById, parseDocument} from '../firestore/documents';
import {getProvider} from '../firestore/provider';
import {findRequestAssets} from '../firestore/requestAssets';
import {deliverNotification} from './deliverNotification';
import {FIRST_REMINDER_OFFSET_MS, formatReminder, getDueReminderId} from './reminders';

const PAGE_SIZE = 500;
// Each e-mail opens a connection, and SMTP servers limit the connections of one client.
const MAX_CONCURRENT_DELIVERIES = 10;

async function filterPendingRequests(
  context: Context,
  requests: ServiceRequest[],
  nowMs: number,
): Promise<ServiceRequest[]> {
  const ids = requests.map(request => getDueReminderId(request, nowMs));
  const sentReminders = await findDocumentsById(context, notificationSchema, 'notifications', ids);
  return requests.filter(request => !sentReminders.has(getDueReminderId(request, nowMs)));
}

async function sendReminders(
  context: Context,
  requests: ServiceRequest[],
  nowMs: number,
): Promise<void> {
  const userIds = requests.map(request => request.userId);
  const [{timeZone}, users, assets] = await Promise.all([
    getProvider(context),
    findDocumentsById(context, userSchema, 'users', userIds),
    findRequestAssets(context, requests),
  ]);

  async function sendReminder(request: ServiceRequest): Promise<void> {
    const user = users.get(request.userId);
    if (!user) {
      return;
    }
    const asset = assets.get(request.id);
    try {
      await deliverNotification(context, {
        ...formatReminder({request, asset, language: user.language, timeZone, nowMs}),
        id: getDueReminderId(request, nowMs),
        kind: 'reminder',
        user,
        request,
      });
    } catch (error) {
      context.logger.error(`Failed to create the reminder of requestId ${request.id}`, error);
    }
  }

  for (let index = 0; index < requests.length; index += MAX_CONCURRENT_DELIVERIES) {
    await Promise.all(requests.slice(index, index + MAX_CONCURRENT_DELIVERIES).map(sendReminder));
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

  let page = await query.get();
  while (!page.empty) {
    const requests = page.docs.flatMap(
      snapshot => parseDocument(context, serviceRequestSchema, snapshot) ?? [],
    );
    await sendReminders(context, await filterPendingRequests(context, requests, nowMs), nowMs);
    page = await query.startAfter(page.docs.at(-1)).get();
  }
}
