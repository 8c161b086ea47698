import {HOUR_MS} from '@permea/domain';
import {claimGiftCard} from '../../../functions/src/billing/claimGiftCard';
import {getGiftCard, seedGiftCard, seedProvider} from '../../helpers/seed';
import {createFixedClockContext, createTestContext} from '../support/context';
import {countOutcomes, expectErrorCode} from '../support/results';

const UNKNOWN_CODE = '0000000000000000';
const NOW_MS = Date.parse('2027-03-01T12:00Z');

let context;

beforeAll(() => seedProvider());
beforeEach(() => {
  context = createFixedClockContext(createTestContext(), NOW_MS);
});

function claimUnknownCodes(claimCount) {
  return countOutcomes(
    Array.from({length: claimCount}, () => claimGiftCard(context, {code: UNKNOWN_CODE})),
  );
}

it('assigns an unclaimed card to the caller', async () => {
  const {id, code} = await seedGiftCard();

  expect(await claimGiftCard(context, {code})).toEqual({giftCardId: id});
  expect(await getGiftCard(id)).toMatchObject({userId: context.userId});
});

it("succeeds for the caller's own card, even when it is used up", async () => {
  const {id, code} = await seedGiftCard({userId: context.userId, balance: 0});

  expect(await claimGiftCard(context, {code})).toEqual({giftCardId: id});
});

it.each([
  [{userId: 'other-user'}, 'gift_card_claimed'],
  [{expiresAt: '2020-01-01'}, 'gift_card_expired'],
  [{balance: 0}, 'gift_card_used_up'],
])('rejects a card of %j with %s', async (fields, errorCode) => {
  const giftCard = await seedGiftCard(fields);

  await expectErrorCode(claimGiftCard(context, {code: giftCard.code}), errorCode);

  expect(await getGiftCard(giftCard.id)).toEqual(giftCard);
});

it('assigns a card to one of two users who claim it concurrently', async () => {
  const {code} = await seedGiftCard();

  const calls = [claimGiftCard(context, {code}), claimGiftCard(createTestContext(), {code})];

  expect(await countOutcomes(calls)).toEqual({success: 1, gift_card_claimed: 1});
});

it('looks up at most 10 concurrent unknown codes', async () => {
  expect(await claimUnknownCodes(12)).toEqual({gift_card_not_found: 10, rate_limited: 2});
});

it.each([
  [HOUR_MS - 1, {rate_limited: 1}],
  [HOUR_MS, {success: 1}],
])('responds to a claim %i ms after 10 failures with %j', async (delayMs, expectedOutcomes) => {
  const {code} = await seedGiftCard();
  await claimUnknownCodes(10);

  const call = claimGiftCard(createFixedClockContext(context, NOW_MS + delayMs), {code});

  expect(await countOutcomes([call])).toEqual(expectedOutcomes);
});

it('does not count a successful claim against the limit', async () => {
  const {code} = await seedGiftCard();
  await claimGiftCard(context, {code});

  expect(await claimUnknownCodes(10)).toEqual({gift_card_not_found: 10});
});
