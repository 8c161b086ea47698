// Every query that a screen reads. One that filters and sorts needs an entry in firestore.indexes.json.
import {
  articleSchema,
  assetSchema,
  billSchema,
  CLOSED_STATUSES,
  DAY_MS,
  giftCardSchema,
  MAX_LEAD_TIME_MS,
  notificationSchema,
  OPEN_STATUSES,
  providerSchema,
  serviceRequestSchema,
  slotSchema,
  statusEventSchema,
  userSchema,
  type Article,
  type Asset,
  type Bill,
  type GiftCard,
  type Notification,
  type Provider,
  type ServiceRequest,
  type Slot,
  type StatusEvent,
  type User,
} from '@permea/domain';
import {limit, orderBy, Timestamp, where} from 'firebase/firestore';
import type {CollectionQuery, DocumentQuery} from './types';

export const PAGE_SIZE = 30;
/** The bell shows `9+` above this count. */
export const MAX_UNREAD_COUNT = 9;

const requests = {collectionPath: 'requests', schema: serviceRequestSchema};
const bills = {collectionPath: 'bills', schema: billSchema};
const notifications = {collectionPath: 'notifications', schema: notificationSchema};

export const providerQuery: DocumentQuery<Provider> = {
  collectionPath: 'settings',
  documentId: 'provider',
  schema: providerSchema,
  cacheScope: 'device',
};

export const articlesQuery: CollectionQuery<Article> = {
  collectionPath: 'articles',
  schema: articleSchema,
  name: 'all',
  constraints: [],
};

/** Limits `query` to its first `pageCount` pages. Only the first page is persisted. */
export function limitToPages<Item>(
  query: CollectionQuery<Item>,
  pageCount: number,
): CollectionQuery<Item> {
  return {
    ...query,
    name: `${query.name}&pages=${pageCount}`,
    constraints: [...query.constraints, limit(pageCount * PAGE_SIZE)],
    cacheScope: pageCount === 1 ? 'user' : 'none',
  };
}

export function getProfileQuery(userId: string): DocumentQuery<User> {
  return {collectionPath: 'users', schema: userSchema, documentId: userId};
}

export function getAssetsQuery(userId: string): CollectionQuery<Asset> {
  return {
    collectionPath: 'assets',
    schema: assetSchema,
    name: 'all',
    constraints: [where('userId', '==', userId)],
  };
}

/** Covers the booking window of every instant of the day that starts at `dayStartMs`. */
export function getSlotsQuery(dayStartMs: number): CollectionQuery<Slot> {
  return {
    collectionPath: 'slots',
    schema: slotSchema,
    name: `from=${dayStartMs}`,
    constraints: [
      where('start', '>=', Timestamp.fromMillis(dayStartMs)),
      where('start', '<=', Timestamp.fromMillis(dayStartMs + MAX_LEAD_TIME_MS + 2 * DAY_MS)),
      orderBy('start'),
    ],
    // Stale availability would offer slots that are full.
    cacheScope: 'none',
  };
}

export function getOpenRequestsQuery(userId: string): CollectionQuery<ServiceRequest> {
  return {
    ...requests,
    name: 'open',
    constraints: [
      where('userId', '==', userId),
      where('status', 'in', OPEN_STATUSES),
      orderBy('slotStart'),
    ],
  };
}

export function getClosedRequestsQuery(
  userId: string,
  assetId: string | undefined,
): CollectionQuery<ServiceRequest> {
  return {
    ...requests,
    name: `closed&asset=${assetId ?? ''}`,
    constraints: [
      where('userId', '==', userId),
      ...(assetId === undefined ? [] : [where('assetId', '==', assetId)]),
      where('status', 'in', CLOSED_STATUSES),
      orderBy('slotStart', 'desc'),
    ],
  };
}

export function getRequestQuery(requestId: string): DocumentQuery<ServiceRequest> {
  return {...requests, documentId: requestId};
}

export function getStatusEventsQuery(requestId: string): CollectionQuery<StatusEvent> {
  return {
    collectionPath: `requests/${requestId}/statusEvents`,
    schema: statusEventSchema,
    name: 'all',
    constraints: [orderBy('at')],
  };
}

export function getBillsQuery(userId: string): CollectionQuery<Bill> {
  return {
    ...bills,
    name: 'all',
    constraints: [where('userId', '==', userId), orderBy('issuedAt', 'desc')],
  };
}

export function getUnpaidBillsQuery(userId: string): CollectionQuery<Bill> {
  return {
    ...bills,
    name: 'unpaid',
    constraints: [where('status', '==', 'issued'), ...getBillsQuery(userId).constraints],
  };
}

export function getRequestBillsQuery(userId: string, requestId: string): CollectionQuery<Bill> {
  return {
    ...bills,
    name: `request=${requestId}`,
    constraints: [where('requestId', '==', requestId), ...getBillsQuery(userId).constraints],
  };
}

export function getBillQuery(billId: string): DocumentQuery<Bill> {
  return {...bills, documentId: billId};
}

export function getGiftCardsQuery(userId: string): CollectionQuery<GiftCard> {
  return {
    collectionPath: 'giftCards',
    schema: giftCardSchema,
    name: 'all',
    constraints: [where('userId', '==', userId)],
  };
}

export function getNotificationsQuery(userId: string): CollectionQuery<Notification> {
  return {
    ...notifications,
    name: 'all',
    constraints: [where('userId', '==', userId), orderBy('sentAt', 'desc')],
  };
}

export function getUnreadNotificationsQuery(userId: string): CollectionQuery<Notification> {
  return {
    ...notifications,
    name: 'unread',
    constraints: [
      where('read', '==', false),
      ...getNotificationsQuery(userId).constraints,
      limit(MAX_UNREAD_COUNT + 1),
    ],
  };
}
