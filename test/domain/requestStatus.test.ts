import {
  CLOSED_STATUSES,
  isModifiableStatus,
  isOpenStatus,
  isValidStatusTransition,
  isVisitMissed,
  OPEN_STATUSES,
  requestStatusSchema,
} from '@permea/domain';

const ALL_STATUSES = requestStatusSchema.options;

it('treats a request as open until it is completed or cancelled', () => {
  expect(ALL_STATUSES.filter(isOpenStatus)).toEqual([
    'requested',
    'confirmed',
    'assigned',
    'in_progress',
  ]);
});

it('treats a request as modifiable until work starts', () => {
  expect(ALL_STATUSES.filter(isModifiableStatus)).toEqual(['requested', 'confirmed', 'assigned']);
});

it('lists every status as either open or closed', () => {
  expect([...OPEN_STATUSES, ...CLOSED_STATUSES]).toEqual(ALL_STATUSES);
});

it.each([
  ['requested', ['requested', 'confirmed', 'cancelled']],
  ['confirmed', ['requested', 'assigned', 'cancelled']],
  ['assigned', ['requested', 'in_progress', 'cancelled']],
  ['in_progress', ['completed']],
  ['completed', []],
  ['cancelled', []],
])('allows a transition from %s only to %j', (status, expectedStatuses) => {
  const nextStatuses = ALL_STATUSES.filter(nextStatus =>
    isValidStatusTransition(status, nextStatus),
  );

  expect(nextStatuses).toEqual(expectedStatuses);
});

it.each([
  [999, []],
  [1000, ['requested', 'confirmed', 'assigned']],
])('with slotEnd 1000 and nowMs %i, treats a visit as missed in %j', (nowMs, expectedStatuses) => {
  const missedStatuses = ALL_STATUSES.filter(status =>
    isVisitMissed({status, slotEnd: 1000}, nowMs),
  );

  expect(missedStatuses).toEqual(expectedStatuses);
});
