import {createDateFormatter, HOUR_MS} from '@permea/domain';
import {
  getSlotIssue,
  groupSlotsByBookableDate,
} from '../../../src/screens/booking/slotAvailability';

function createSlot(startTime: string, fields = {}) {
  const start = Date.parse(startTime);
  return {id: startTime, start, end: start + 2 * HOUR_MS, capacity: 1, booked: 0, ...fields};
}

describe('groupSlotsByBookableDate', () => {
  const nowMs = Date.parse('2027-02-01T12:00Z');

  it('puts 01:00Z on 11 February under 10 February in Los Angeles', () => {
    const slots = ['2027-02-10T17:00Z', '2027-02-11T01:00Z', '2027-02-11T17:00Z'].map(time =>
      createSlot(time),
    );

    const slotsByDate = groupSlotsByBookableDate(slots, 'America/Los_Angeles', nowMs);

    expect(slotsByDate.get('2027-02-10').map(slot => slot.id)).toEqual([
      '2027-02-10T17:00Z',
      '2027-02-11T01:00Z',
    ]);
  });

  it('offers 13:00Z as 9:00 AM on the day that daylight saving starts in New York', () => {
    const slots = ['2027-03-14T04:30Z', '2027-03-14T13:00Z', '2027-03-15T04:30Z'].map(time =>
      createSlot(time),
    );
    const {formatTime} = createDateFormatter('America/New_York', 'en');

    const slotsByDate = groupSlotsByBookableDate(
      slots,
      'America/New_York',
      Date.parse('2027-03-01T15:00Z'),
    );

    expect(slotsByDate.get('2027-03-14').map(slot => formatTime(slot.start))).toEqual(['9:00 AM']);
  });

  it.each([
    ['is full', createSlot('2027-02-10T10:00Z', {booked: 1})],
    ['is under 24 hours away', createSlot('2027-02-02T11:59Z')],
    ['is over 60 days away', createSlot('2027-04-02T12:01Z')],
  ])('omits a date whose only slot %s', (_, slot) => {
    expect(groupSlotsByBookableDate([slot], 'UTC', nowMs).size).toBe(0);
  });

  it('keeps a full slot beside a bookable one', () => {
    const slots = [createSlot('2027-02-10T08:00Z', {booked: 1}), createSlot('2027-02-10T10:00Z')];

    expect(groupSlotsByBookableDate(slots, 'UTC', nowMs).get('2027-02-10')).toHaveLength(2);
  });

  it('omits the slots of the last date that are over 60 days away', () => {
    const slots = [createSlot('2027-04-02T12:00Z'), createSlot('2027-04-02T14:00Z')];

    expect(groupSlotsByBookableDate(slots, 'UTC', nowMs).get('2027-04-02')).toEqual([slots[0]]);
  });
});

describe('getSlotIssue', () => {
  const nowMs = Date.parse('2027-02-01T12:00Z');
  const slots = [
    createSlot('2027-02-01T17:00Z', {id: 'soon'}),
    createSlot('2027-02-10T08:00Z', {id: 'full', booked: 1}),
    createSlot('2027-02-10T10:00Z', {id: 'free'}),
  ];

  it.each([
    [{}, undefined],
    [{slotId: 'free'}, undefined],
    [{slotId: 'full'}, 'slot_full'],
    [{slotId: 'full', isSubmitted: true}, undefined],
    [{slotId: 'soon'}, 'slot_out_of_range'],
    [{slotId: 'deleted'}, 'slot_missing'],
    [{slotId: 'free', slotErrorCode: 'slot_out_of_range'}, 'slot_out_of_range'],
  ])('maps the selection %j to %s', (selection, expectedIssue) => {
    expect(getSlotIssue(selection, slots, nowMs)).toBe(expectedIssue);
  });

  it('reports nothing while the slots load', () => {
    expect(getSlotIssue({slotId: 'free'}, undefined, nowMs)).toBeUndefined();
  });
});
