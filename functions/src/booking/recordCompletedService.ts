import {assetSchema, isMaintenanceService, type ServiceRequest} from '@permea/domain';
import {Timestamp} from 'firebase-admin/firestore';
import type {Context} from '../context';
import {parseDocument} from '../firestore/documents';

/** Advances the asset's `lastServiceAt` and, for a maintenance service, `lastMaintenanceAt`. */
export function recordCompletedService(
  context: Context,
  request: ServiceRequest,
  completedAtMs: number,
): Promise<void> {
  const assetRef = context.firestore.doc(`assets/${request.assetId}`);
  // Events arrive in any order, so an older one must not move a date backwards.
  const getLatestTimestamp = (storedMs = 0) =>
    Timestamp.fromMillis(Math.max(storedMs, completedAtMs));

  return context.firestore.runTransaction(async transaction => {
    const asset = parseDocument(context, assetSchema, await transaction.get(assetRef));
    if (!asset) {
      return;
    }
    transaction.update(assetRef, {
      lastServiceAt: getLatestTimestamp(asset.lastServiceAt),
      ...(isMaintenanceService(request.serviceType) && {
        lastMaintenanceAt: getLatestTimestamp(asset.lastMaintenanceAt),
      }),
    });
  });
}
