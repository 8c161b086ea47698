import {confirmRequest} from '../../../dev/backOffice/requests';
import {cancelBooking} from '../../../functions/src/booking/cancelBooking';
import {getRequest, seedRequest} from '../../helpers/seed';
import {createTestContext} from '../support/context';

const context = createTestContext();

it('keeps a request cancelled when a back-office confirmation races the cancellation', async () => {
  const {id: requestId, reference} = await seedRequest({userId: context.userId});

  await Promise.allSettled([
    confirmRequest(context.firestore, {reference}),
    cancelBooking(context, {requestId, cancelReason: 'Away that day'}),
  ]);

  expect(await getRequest(requestId)).toMatchObject({status: 'cancelled'});
});

it('rejects a back-office confirmation that follows the cancellation', async () => {
  const {id: requestId, reference} = await seedRequest({userId: context.userId});
  await cancelBooking(context, {requestId, cancelReason: 'Away that day'});

  await expect(confirmRequest(context.firestore, {reference})).rejects.toThrow(
    'from cancelled to confirmed',
  );

  expect(await getRequest(requestId)).toMatchObject({status: 'cancelled'});
});
