import {callableSchemas as schemas, type CallableName} from '@permea/domain';
import {
  onDocumentCreated,
  onDocumentDeleted,
  onDocumentUpdated,
} from 'firebase-functions/firestore';
import type {CallableRequest, HttpsFunction} from 'firebase-functions/https';
import {onSchedule} from 'firebase-functions/scheduler';
import {cancelAccountDeletion, requestAccountDeletion} from './account/accountDeletion';
import {registerPushToken, unregisterPushToken} from './account/pushTokens';
import {createAssetTombstone} from './assets/createAssetTombstone';
import {requestCode} from './auth/requestCode';
import {verifyCode} from './auth/verifyCode';
import {applyGiftCard} from './billing/applyGiftCard';
import {claimGiftCard} from './billing/claimGiftCard';
import {getBillsCsv} from './billing/getBillsCsv';
import {getInvoicePdf} from './billing/getInvoicePdf';
import {handleNewBill} from './billing/prepareInvoice';
import {refundVoidBill} from './billing/refundVoidBill';
import {cancelBooking} from './booking/cancelBooking';
import {createBooking} from './booking/createBooking';
import {getCalendarEvent} from './booking/getCalendarEvent';
import {handleStatusEvent} from './booking/handleStatusEvent';
import {linkRequestToAsset} from './booking/linkRequestToAsset';
import {rescheduleBooking} from './booking/rescheduleBooking';
import {createCallable, createPublicContext, createUserContext} from './callables';
import type {Context} from './context';
import {sendDueReminders} from './notifications/sendDueReminders';

function createCallables(getContext: () => Context): Record<CallableName, HttpsFunction> {
  const getPublicContext = (request: CallableRequest) => createPublicContext(getContext(), request);
  const getUserContext = (request: CallableRequest) => createUserContext(getContext(), request);

  return {
    requestCode: createCallable(getPublicContext, schemas.requestCode, requestCode),
    verifyCode: createCallable(getPublicContext, schemas.verifyCode, verifyCode),
    createBooking: createCallable(getUserContext, schemas.createBooking, createBooking),
    rescheduleBooking: createCallable(getUserContext, schemas.rescheduleBooking, rescheduleBooking),
    cancelBooking: createCallable(getUserContext, schemas.cancelBooking, cancelBooking),
    getCalendarEvent: createCallable(getUserContext, schemas.getCalendarEvent, getCalendarEvent),
    claimGiftCard: createCallable(getUserContext, schemas.claimGiftCard, claimGiftCard),
    applyGiftCard: createCallable(getUserContext, schemas.applyGiftCard, applyGiftCard),
    getInvoicePdf: createCallable(getUserContext, schemas.getInvoicePdf, getInvoicePdf),
    getBillsCsv: createCallable(getUserContext, schemas.getBillsCsv, getBillsCsv),
    registerPushToken: createCallable(getUserContext, schemas.registerPushToken, registerPushToken),
    unregisterPushToken: createCallable(
      getUserContext,
      schemas.unregisterPushToken,
      unregisterPushToken,
    ),
    requestAccountDeletion: createCallable(
      getUserContext,
      schemas.requestAccountDeletion,
      requestAccountDeletion,
    ),
    cancelAccountDeletion: createCallable(
      getUserContext,
      schemas.cancelAccountDeletion,
      cancelAccountDeletion,
    ),
  };
}

/** Events are delivered at least once and in any order, so every handler is idempotent. */
function createTriggers(getContext: () => Context) {
  return {
    onAssetDeleted: onDocumentDeleted({document: 'assets/{assetId}', retry: true}, event =>
      createAssetTombstone(getContext(), event.params),
    ),
    onRequestCreated: onDocumentCreated({document: 'requests/{requestId}', retry: true}, event =>
      linkRequestToAsset(getContext(), event.params),
    ),
    onStatusEventCreated: onDocumentCreated(
      {document: 'requests/{requestId}/statusEvents/{eventId}', retry: true},
      event => handleStatusEvent(getContext(), event.params),
    ),
    onBillCreated: onDocumentCreated({document: 'bills/{billId}', retry: true}, event =>
      handleNewBill(getContext(), event.params),
    ),
    onBillUpdated: onDocumentUpdated({document: 'bills/{billId}', retry: true}, event =>
      refundVoidBill(getContext(), event.params),
    ),
    sendDueReminders: onSchedule({schedule: '*/5 * * * *', timeoutSeconds: 300}, () =>
      sendDueReminders(getContext()),
    ),
  };
}

/** `initializeContext` runs on the first invocation, since secrets have no value before it. */
export function createFunctions(initializeContext: () => Context) {
  let context: Context | undefined;
  const getContext = () => (context ??= initializeContext());
  return {...createCallables(getContext), ...createTriggers(getContext)};
}
