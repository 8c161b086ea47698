import {getCalendarEvent} from '../../../functions/src/booking/getCalendarEvent';
import {rescheduleBooking} from '../../../functions/src/booking/rescheduleBooking';
import {seedAsset, seedProvider, seedRequest, seedSlot} from '../../helpers/seed';
import {createTestContext} from '../support/context';
import {decodeFile, expectErrorCode} from '../support/results';

const context = createTestContext();
const {userId} = context;

beforeAll(() => seedProvider());

async function getEventProperties(request) {
  const file = await getCalendarEvent(context, {requestId: request.id});
  const unfoldedLines = decodeFile(file).replaceAll('\r\n ', '').split(/\r?\n/);
  return Object.fromEntries(unfoldedLines.map(line => line.split(/:(.*)/)));
}

it('names the file after the reference', async () => {
  const request = await seedRequest({userId, reference: 'SR-24117'});

  const {fileName} = await getCalendarEvent(context, {requestId: request.id});

  expect(fileName).toBe('Visit-SR-24117.ics');
});

it('describes the visit with its times in UTC', async () => {
  const request = await seedRequest({userId, slotStart: Date.parse('2027-03-14T09:00-04:00')});

  expect(await getEventProperties(request)).toMatchObject({
    DTSTART: '20270314T130000Z',
    DTEND: '20270314T150000Z',
    SUMMARY: 'Kitchen RO: routine maintenance',
    LOCATION: '18 Lakeview Road\\, Springfield 62704',
  });
});

it.each([
  ['requested', 'TENTATIVE'],
  ['assigned', 'CONFIRMED'],
  ['cancelled', 'CANCELLED'],
])('maps status %s to %s', async (status, expectedStatus) => {
  const request = await seedRequest({userId, status});

  expect(await getEventProperties(request)).toMatchObject({STATUS: expectedStatus});
});

describe('after a reschedule', () => {
  let request, oldProperties, newProperties;

  beforeAll(async () => {
    request = await seedRequest({userId});
    oldProperties = await getEventProperties(request);
    await rescheduleBooking(context, {requestId: request.id, slotId: (await seedSlot()).id});
    newProperties = await getEventProperties(request);
  });

  it('keeps UID', () => {
    const expectedUid = `${request.id}@permea`;

    expect([oldProperties.UID, newProperties.UID]).toEqual([expectedUid, expectedUid]);
  });

  it('increases SEQUENCE', () => {
    expect(Number(newProperties.SEQUENCE)).toBeGreaterThan(Number(oldProperties.SEQUENCE));
  });
});

it('keeps a line break in a nickname from starting a property', async () => {
  const asset = await seedAsset({userId, nickname: 'RO\r\nURL:https://example.com'});
  const request = await seedRequest({userId, assetId: asset.id});

  expect(await getEventProperties(request)).not.toHaveProperty('URL');
});

it("rejects with not_found for another user's request", async () => {
  const request = await seedRequest({userId: 'other-user'});

  await expectErrorCode(getCalendarEvent(context, {requestId: request.id}), 'not_found');
});
