import fc from 'fast-check';
import {cancelBooking} from '../../../functions/src/booking/cancelBooking';
import {createBooking} from '../../../functions/src/booking/createBooking';
import {rescheduleBooking} from '../../../functions/src/booking/rescheduleBooking';
import {getSlot, getUserRequests, seedSlot} from '../../helpers/seed';
import {createBookingInput} from '../support/bookings';
import {createTestContext} from '../support/context';
import {ignoreCallableError} from '../support/results';

const OPERATIONS = {
  book: async (context, ids) => createBooking(context, await createBookingInput(context, ids)),
  reschedule: rescheduleBooking,
  cancel: (context, {requestId}) => cancelBooking(context, {requestId, cancelReason: 'Away'}),
};

const stepArbitrary = fc.record({
  operation: fc.constantFrom('book', 'book', 'reschedule', 'reschedule', 'cancel'),
  requestIndex: fc.nat(4),
  slotIndex: fc.nat(2),
});

async function checkSlotCounts(steps, succeededOperations) {
  const context = createTestContext();
  const slots = await Promise.all([1, 1, 2].map(capacity => seedSlot({capacity})));

  for (const {operation, requestIndex, slotIndex} of steps) {
    const ids = {requestId: `${context.userId}-${requestIndex}`, slotId: slots[slotIndex].id};
    await OPERATIONS[operation](context, ids).then(
      () => succeededOperations.add(operation),
      ignoreCallableError,
    );
  }

  const requests = await getUserRequests(context.userId);
  for (const {id, capacity} of slots) {
    const requestCount = requests.filter(
      ({slotId, status}) => slotId === id && status !== 'cancelled',
    ).length;
    expect(await getSlot(id)).toMatchObject({booked: requestCount});
    expect(requestCount).toBeLessThanOrEqual(capacity);
  }
}

it('keeps slot.booked equal to the count of its requests that are not cancelled', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, {minLength: 20, maxLength: 30});
  const succeededOperations = new Set();
  const property = fc.asyncProperty(stepsArbitrary, steps =>
    checkSlotCounts(steps, succeededOperations),
  );

  await fc.assert(property, {seed: 1, numRuns: 8, endOnFailure: true});

  // The property also holds if every operation is rejected.
  expect(succeededOperations).toEqual(new Set(['book', 'reschedule', 'cancel']));
});
