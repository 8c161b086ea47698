const PASSWORD = 'permea-dev';

export const TEST_ACCOUNTS = {
  /** Has all five asset types, and requests, bills and gift cards in every status. */
  populated: {
    userId: 'asha-rao',
    email: 'asha@example.com',
    password: PASSWORD,
    fullName: 'Asha Rao',
    phone: '+12175550142',
    address: {line: '18 Lakeview Road', city: 'Springfield', postcode: '62704'},
  },
  /** Has only a profile. */
  empty: {
    userId: 'sam-carter',
    email: 'sam@example.com',
    password: PASSWORD,
    fullName: 'Sam Carter',
    phone: '+12175550167',
    address: {line: '52 Orchard Lane', city: 'Springfield', postcode: '62702'},
  },
};
export type TestAccount = typeof TEST_ACCOUNTS.empty;

export const GIFT_CARD_CODES = {
  unclaimed: '7KQ2M9XD41TB6WZP',
  unclaimedOtherCurrency: 'R4HN8C3VJ6YE2D9L',
  unclaimedExpired: 'X5TW3B7GK2PA9M4C',
  claimedByOtherUser: 'D8LF6S2QZ4NU7H3J',
  // The populated account has claimed these three.
  active: 'B3VN7R5CW9EK8F3A',
  usedUp: 'H6PY4T8MG2SD20C7',
  expired: 'M2JC9W6AX3RLQ5N1',
};
