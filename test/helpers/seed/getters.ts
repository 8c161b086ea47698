import {
  assetSchema,
  billSchema,
  giftCardSchema,
  notificationSchema,
  serviceRequestSchema,
  slotSchema,
  statusEventSchema,
  userSchema,
} from '@permea/domain';
import type {Query} from 'firebase-admin/firestore';
import type {ZodType} from 'zod';
import {adminFirestore} from '../admin';

/** Returns `undefined` for a missing document. */
async function readDocument<Document>(schema: ZodType<Document>, path: string) {
  const snapshot = await adminFirestore.doc(path).get();
  return snapshot.exists ? schema.parse({...snapshot.data(), id: snapshot.id}) : undefined;
}

async function readQuery<Document>(schema: ZodType<Document>, query: Query) {
  const {docs} = await query.get();
  return docs.map(snapshot => schema.parse({...snapshot.data(), id: snapshot.id}));
}

function createOwnerQuery(collectionPath: string, userId: string): Query {
  return adminFirestore.collection(collectionPath).where('userId', '==', userId);
}

export const getUser = (id: string) => readDocument(userSchema, `users/${id}`);
export const getAsset = (id: string) => readDocument(assetSchema, `assets/${id}`);
export const getSlot = (id: string) => readDocument(slotSchema, `slots/${id}`);
export const getRequest = (id: string) => readDocument(serviceRequestSchema, `requests/${id}`);
export const getBill = (id: string) => readDocument(billSchema, `bills/${id}`);
export const getGiftCard = (id: string) => readDocument(giftCardSchema, `giftCards/${id}`);

/** Oldest first. */
export function getStatusEvents(requestId: string) {
  const events = adminFirestore.collection(`requests/${requestId}/statusEvents`);
  return readQuery(statusEventSchema, events.orderBy('at'));
}

export function getUserAssets(userId: string) {
  return readQuery(assetSchema, createOwnerQuery('assets', userId));
}

export function getUserRequests(userId: string) {
  return readQuery(serviceRequestSchema, createOwnerQuery('requests', userId));
}

/** Oldest first. */
export function getSentNotifications(userId: string) {
  return readQuery(notificationSchema, createOwnerQuery('notifications', userId).orderBy('sentAt'));
}
