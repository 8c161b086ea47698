import {DAY_MS} from '@permea/domain';
import {applyGiftCard} from '../../functions/src/billing/applyGiftCard';
import {createFunctions} from '../../functions/src/createFunctions';
import {adminFirestore} from '../helpers/admin';
import {
  createTestUser,
  getGiftCard,
  getRequest,
  getSentNotifications,
  seedBill,
  seedGiftCard,
  seedProvider,
  seedRequest,
  seedStatusEvent,
  updateDocument,
} from '../helpers/seed';
import {createFixedClockContext, createTestContext} from './support/context';

const context = createTestContext();
const functions = createFunctions(() => context);

// `__endpoint` is the manifest entry from which the Firebase CLI deploys a function.
describe('the deployment manifest', () => {
  it.each([
    ['onAssetDeleted', 'assets/{assetId}', 'deleted'],
    ['onRequestCreated', 'requests/{requestId}', 'created'],
    ['onStatusEventCreated', 'requests/{requestId}/statusEvents/{eventId}', 'created'],
    ['onBillCreated', 'bills/{billId}', 'created'],
    ['onBillUpdated', 'bills/{billId}', 'updated'],
  ])('runs %s, with retries, when %s is %s', (name, document, eventName) => {
    expect(functions[name].__endpoint.eventTrigger).toMatchObject({
      eventType: `google.cloud.firestore.document.v1.${eventName}`,
      eventFilterPathPatterns: {document},
      retry: true,
    });
  });

  it('runs sendDueReminders every 5 minutes', () => {
    expect(functions.sendDueReminders.__endpoint.scheduleTrigger.schedule).toBe('*/5 * * * *');
  });
});

describe('the handler', () => {
  let userId;

  beforeAll(() => seedProvider());
  beforeEach(async () => {
    ({id: userId} = await createTestUser());
  });

  it('of onAssetDeleted writes a tombstone', async () => {
    await functions.onAssetDeleted.run({params: {assetId: 'asset-1'}});

    expect((await adminFirestore.doc('assetTombstones/asset-1').get()).exists).toBe(true);
  });

  it("of onRequestCreated copies the asset's nickname", async () => {
    const {id: requestId} = await seedRequest({userId, assetNickname: undefined});

    await functions.onRequestCreated.run({params: {requestId}});

    expect(await getRequest(requestId)).toMatchObject({assetNickname: 'Kitchen RO'});
  });

  it('of onStatusEventCreated sends a status notification', async () => {
    const {id: requestId} = await seedRequest({userId, status: 'confirmed'});
    const {id: eventId} = await seedStatusEvent({requestId, status: 'confirmed'});

    await functions.onStatusEventCreated.run({params: {requestId, eventId}});

    expect(await getSentNotifications(userId)).toMatchObject([{kind: 'status'}]);
  });

  it("of onBillCreated stores the invoice's parties", async () => {
    const {id: requestId} = await seedRequest({userId});
    const {id: billId} = await seedBill({userId, requestId});

    await functions.onBillCreated.run({params: {billId}});

    const invoice = await adminFirestore.doc(`invoices/${billId}`).get();
    expect(JSON.stringify(invoice.get('parties'))).toContain('Asha Rao');
  });

  it("of onBillUpdated refunds a void bill's gift card", async () => {
    const {id: billId} = await seedBill({userId});
    const {id: giftCardId} = await seedGiftCard({userId, balance: 20});
    await applyGiftCard({...context, userId}, {redemptionId: 'redemption-1', billId, giftCardId});
    await updateDocument(`bills/${billId}`, {status: 'void'});

    await functions.onBillUpdated.run({params: {billId}});

    expect(await getGiftCard(giftCardId)).toMatchObject({balance: 20});
  });

  it('of sendDueReminders sends a reminder', async () => {
    const {slotStart} = await seedRequest({userId, status: 'confirmed'});
    const {sendDueReminders} = createFunctions(() =>
      createFixedClockContext(context, slotStart - DAY_MS),
    );

    await sendDueReminders.run({});

    expect(await getSentNotifications(userId)).toMatchObject([{kind: 'reminder'}]);
  });
});
