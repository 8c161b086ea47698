import {
  calculateRedemptionAmount,
  getCalendarDate,
  getGiftCardErrorCode,
  getGiftCardStatus,
} from '@permea/domain';
import {BILL, GIFT_CARD} from './fixtures';

describe('getGiftCardStatus', () => {
  it.each([
    ['2027-03-31T23:30:00-05:00', 'active'],
    ['2027-04-01T00:00:00-05:00', 'expired'],
  ])('at %s, reports a card that expires on 31 March as %s', (time, expectedStatus) => {
    const today = getCalendarDate(Date.parse(time), 'America/Chicago');

    expect(getGiftCardStatus(GIFT_CARD, today)).toBe(expectedStatus);
  });

  it.each(['2027-03-01', '2027-04-01'])('reports a zero balance as used_up on %s', today => {
    expect(getGiftCardStatus({...GIFT_CARD, balance: 0}, today)).toBe('used_up');
  });

  it('keeps an expired status that was set before expiresAt', () => {
    expect(getGiftCardStatus({...GIFT_CARD, status: 'expired'}, '2027-03-01')).toBe('expired');
  });
});

describe('getGiftCardErrorCode', () => {
  it("accepts an active card in the bill's currency", () => {
    expect(getGiftCardErrorCode(GIFT_CARD, BILL, '2027-03-01')).toBeUndefined();
  });

  it('rejects a USD card on an INR bill', () => {
    expect(getGiftCardErrorCode(GIFT_CARD, {...BILL, currency: 'INR'}, '2027-03-01')).toBe(
      'currency_mismatch',
    );
  });

  it.each([
    [{expiresAt: '2027-02-28'}, 'gift_card_expired'],
    [{balance: 0}, 'gift_card_used_up'],
  ])('rejects a card with %j as %s', (overrides, expectedCode) => {
    expect(getGiftCardErrorCode({...GIFT_CARD, ...overrides}, BILL, '2027-03-01')).toBe(
      expectedCode,
    );
  });
});

describe('calculateRedemptionAmount', () => {
  it('redeems the whole balance when it is below the amount due', () => {
    expect(calculateRedemptionAmount(GIFT_CARD, BILL)).toBe(50);
  });

  it('redeems only the remaining amount due from a second card', () => {
    expect(calculateRedemptionAmount(GIFT_CARD, {...BILL, giftCardApplied: 50})).toBe(18.2);
  });
});
