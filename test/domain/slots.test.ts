import {getRemainingCapacity, hasCapacity, isInBookingWindow, isSlotBookable} from '@permea/domain';

const NOW_MS = Date.parse('2027-01-09T12:00:00Z');

function createSlot({start = '2027-01-12T16:00:00Z', capacity = 3, booked = 0}) {
  return {id: 'slot-1', start: Date.parse(start), end: Date.parse(start) + 1, capacity, booked};
}

describe('isInBookingWindow', () => {
  it.each([
    ['in the past', '2027-01-07T12:00:00Z', false],
    ['1 ms less than 24 hours ahead', '2027-01-10T11:59:59.999Z', false],
    ['24 hours ahead', '2027-01-10T12:00:00Z', true],
    ['60 days ahead', '2027-03-10T12:00:00Z', true],
    ['1 ms more than 60 days ahead', '2027-03-10T12:00:00.001Z', false],
  ])('for a start %s (%s) returns %s', (_description, start, expected) => {
    expect(isInBookingWindow(Date.parse(start), NOW_MS)).toBe(expected);
  });
});

describe('getRemainingCapacity', () => {
  it.each([
    [0, 3],
    [2, 1],
    [3, 0],
    [4, 0],
  ])('with %d of 3 booked returns %d', (booked, expected) => {
    expect(getRemainingCapacity(createSlot({booked}))).toBe(expected);
  });
});

describe('hasCapacity', () => {
  it.each([
    [2, 3, true],
    [3, 3, false],
    [0, 0, false],
  ])('with %d of %d booked returns %s', (booked, capacity, expected) => {
    expect(hasCapacity(createSlot({booked, capacity}))).toBe(expected);
  });
});

describe('isSlotBookable', () => {
  it('accepts a slot with capacity 3 days ahead', () => {
    expect(isSlotBookable(createSlot({booked: 2}), NOW_MS)).toBe(true);
  });

  it('rejects a full slot', () => {
    expect(isSlotBookable(createSlot({booked: 3}), NOW_MS)).toBe(false);
  });

  it('rejects a slot 5 hours ahead', () => {
    expect(isSlotBookable(createSlot({start: '2027-01-09T17:00:00Z'}), NOW_MS)).toBe(false);
  });
});
