import {findCurrentBill, isBillPayable} from '@permea/domain';
import {BILL} from './fixtures';

describe('isBillPayable', () => {
  it.each([
    [{status: 'issued'}, true],
    [{status: 'paid'}, false],
    [{status: 'void'}, false],
    [{giftCardApplied: 68.19}, true],
    [{giftCardApplied: 68.2}, false],
  ])('for a bill with %j returns %s', (overrides, expected) => {
    expect(isBillPayable({...BILL, ...overrides})).toBe(expected);
  });
});

describe('findCurrentBill', () => {
  it.each([
    [['void', 'paid', 'issued', 'issued'], 'bill-2'],
    [['void', 'paid', 'paid'], 'bill-1'],
    [['void', 'void'], 'bill-0'],
    [[], undefined],
  ])('for the statuses %j returns %s', (statuses, expectedId) => {
    const bills = statuses.map((status, index) => ({...BILL, id: `bill-${index}`, status}));

    expect(findCurrentBill(bills)?.id).toBe(expectedId);
  });
});
