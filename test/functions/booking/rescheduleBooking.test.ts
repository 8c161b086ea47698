import {HOUR_MS} from '@permea/domain';
import {rescheduleBooking} from '../../../functions/src/booking/rescheduleBooking';
import {getRequest, getSlot, getStatusEvents, seedRequest, seedSlot} from '../../helpers/seed';
import {createTestContext} from '../support/context';
import {expectErrorCode} from '../support/results';

const context = createTestContext();

let oldSlot, newSlot;

beforeEach(async () => {
  oldSlot = await seedSlot({capacity: 1, booked: 1});
  newSlot = await seedSlot({capacity: 1, start: oldSlot.start + HOUR_MS});
});

function seedBookedRequest(fields) {
  return seedRequest({userId: context.userId, slotId: oldSlot.id, ...fields});
}

function rescheduleRequest(request, slot) {
  return rescheduleBooking(context, {requestId: request.id, slotId: slot.id});
}

it.each(['requested', 'confirmed', 'assigned'])(
  'moves a %s request and resets it',
  async status => {
    const request = await seedBookedRequest({status});

    await rescheduleRequest(request, newSlot);

    expect(await getRequest(request.id)).toMatchObject({
      status: 'requested',
      slotId: newSlot.id,
      slotStart: newSlot.start,
      slotEnd: newSlot.end,
    });
  },
);

it('releases the old slot and reserves the new one', async () => {
  await rescheduleRequest(await seedBookedRequest({status: 'confirmed'}), newSlot);

  expect(await getSlot(oldSlot.id)).toMatchObject({booked: 0});
  expect(await getSlot(newSlot.id)).toMatchObject({booked: 1});
});

it('clears technicianName', async () => {
  const request = await seedBookedRequest({status: 'assigned', technicianName: 'Mei Tan'});

  await rescheduleRequest(request, newSlot);

  expect(await getRequest(request.id)).not.toHaveProperty('technicianName');
});

it('appends one StatusEvent when called twice', async () => {
  const request = await seedBookedRequest({status: 'confirmed'});

  await rescheduleRequest(request, newSlot);
  await rescheduleRequest(request, newSlot);

  expect(await getStatusEvents(request.id)).toMatchObject([
    {status: 'requested'},
    {status: 'confirmed'},
    {status: 'requested', by: 'customer'},
  ]);
});

it('changes nothing for the current slot', async () => {
  const request = await seedBookedRequest({status: 'assigned'});

  await rescheduleRequest(request, oldSlot);

  expect(await getRequest(request.id)).toEqual(request);
});

it.each([
  ['slot_full', {capacity: 1, booked: 1}],
  ['slot_out_of_range', {start: Date.now() + 5 * HOUR_MS}],
])('keeps the old booking after %s', async (errorCode, slotFields) => {
  const request = await seedBookedRequest({status: 'assigned'});

  await expectErrorCode(rescheduleRequest(request, await seedSlot(slotFields)), errorCode);

  expect(await getRequest(request.id)).toEqual(request);
  expect(await getSlot(oldSlot.id)).toMatchObject({booked: 1});
});

it.each([
  [{status: 'in_progress'}, 'request_not_modifiable'],
  [{status: 'completed'}, 'request_not_modifiable'],
  [{status: 'cancelled'}, 'request_not_modifiable'],
  [{userId: 'other-user'}, 'not_found'],
])('rejects a request of %j with %s', async (fields, errorCode) => {
  await expectErrorCode(rescheduleRequest(await seedBookedRequest(fields), newSlot), errorCode);
});
