import {handleStatusEvent} from '../../../functions/src/booking/handleStatusEvent';
import {linkRequestToAsset} from '../../../functions/src/booking/linkRequestToAsset';
import {
  getAsset,
  getRequest,
  seedAsset,
  seedRequest,
  seedStatusEvent,
  updateDocument,
} from '../../helpers/seed';
import {createTestContext} from '../support/context';

const context = createTestContext();

afterEach(() => jest.restoreAllMocks());

/** Seeds a request without the optional fields, whose asset points to another request. */
async function seedBackOfficeRequest(fields) {
  const request = await seedRequest({
    userId: context.userId,
    assetNickname: undefined,
    assetType: undefined,
    ...fields,
  });
  await updateDocument(`assets/${request.assetId}`, {latestRequestId: 'other-request'});
  return request;
}

it('sets latestRequestId for an open request', async () => {
  const request = await seedBackOfficeRequest({status: 'confirmed'});

  await linkRequestToAsset(context, {requestId: request.id});

  expect(await getAsset(request.assetId)).toMatchObject({latestRequestId: request.id});
});

it('keeps latestRequestId for a request that has closed', async () => {
  const request = await seedBackOfficeRequest({status: 'cancelled'});

  await linkRequestToAsset(context, {requestId: request.id});

  expect(await getAsset(request.assetId)).toMatchObject({latestRequestId: 'other-request'});
});

it('keeps latestRequestId for a request that closes just before the transaction', async () => {
  const request = await seedBackOfficeRequest({status: 'confirmed'});
  jest.spyOn(context.firestore, 'runTransaction').mockImplementationOnce(async updateFunction => {
    await updateDocument(`requests/${request.id}`, {status: 'cancelled'});
    return context.firestore.runTransaction(updateFunction);
  });

  await linkRequestToAsset(context, {requestId: request.id});

  expect(await getAsset(request.assetId)).toMatchObject({latestRequestId: 'other-request'});
});

it("links the asset's other open request when the linked one is cancelled", async () => {
  const {id: openRequestId, userId, assetId} = await seedRequest({userId: context.userId});
  const {id: requestId} = await seedRequest({userId, assetId});
  await updateDocument(`requests/${requestId}`, {status: 'cancelled'});
  const event = await seedStatusEvent({requestId, status: 'cancelled', by: 'customer'});

  await handleStatusEvent(context, {requestId, eventId: event.id});

  expect(await getAsset(assetId)).toMatchObject({latestRequestId: openRequestId});
});

it("copies the asset's nickname and type to the request", async () => {
  const request = await seedBackOfficeRequest({status: 'completed'});

  await linkRequestToAsset(context, {requestId: request.id});

  expect(await getRequest(request.id)).toMatchObject({
    assetNickname: 'Kitchen RO',
    assetType: 'ro_system',
  });
});

it("links nothing to another user's asset", async () => {
  const asset = await seedAsset({userId: 'other-user'});
  const request = await seedBackOfficeRequest({assetId: asset.id});

  await linkRequestToAsset(context, {requestId: request.id});

  expect(await getRequest(request.id)).toEqual(request);
  expect(await getAsset(asset.id)).toMatchObject({latestRequestId: 'other-request'});
});

it('does not recreate a deleted asset', async () => {
  const request = await seedRequest({userId: context.userId, assetId: 'deleted-asset'});

  await linkRequestToAsset(context, {requestId: request.id});

  expect(await getAsset('deleted-asset')).toBeUndefined();
});

it('logs a malformed request and resolves, so that it is not retried', async () => {
  const request = await seedBackOfficeRequest({serviceType: 'unknown'});

  await linkRequestToAsset(context, {requestId: request.id});

  expect(context.logger.error).toHaveBeenCalledWith(expect.stringContaining(request.id));
});
