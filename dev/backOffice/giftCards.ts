import {randomInt} from 'node:crypto';
import {
  addToCalendarDate,
  GIFT_CARD_CODE_LENGTH,
  giftCardCodeSchema,
  type GiftCard,
} from '@permea/domain';
import type {Firestore} from 'firebase-admin/firestore';
import {CURRENCY, getProviderDate} from '../seed/provider';
import {ScriptError} from '../stack/runScript';

export const DEFAULT_GIFT_CARD_VALUE = 20;

// Excludes 0, 1, I and O, which are easy to confuse in print.
const CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

type GiftCardOptions = Partial<Pick<GiftCard, 'code' | 'currency' | 'expiresAt'>> & {
  value?: number;
};

function generateCode(): string {
  const getRandomCharacter = () => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length));
  return Array.from({length: GIFT_CARD_CODE_LENGTH}, getRandomCharacter).join('');
}

/** By default the card is unclaimed, has a random code and expires in 12 months. */
export async function createGiftCard(
  firestore: Firestore,
  options: GiftCardOptions = {},
): Promise<GiftCard> {
  const today = getProviderDate(Date.now());
  const {value = DEFAULT_GIFT_CARD_VALUE, code = generateCode(), ...overrides} = options;
  const giftCard: Omit<GiftCard, 'id'> = {
    code: giftCardCodeSchema.parse(code),
    initialValue: value,
    balance: value,
    currency: CURRENCY,
    expiresAt: addToCalendarDate(today, 12, 'months'),
    status: 'active',
    ...overrides,
  };

  const giftCards = firestore.collection('giftCards');
  const duplicates = await giftCards.where('code', '==', giftCard.code).get();
  if (!duplicates.empty) {
    throw new ScriptError(`A gift card with code ${giftCard.code} already exists.`);
  }
  const {id} = await giftCards.add(giftCard);
  return {...giftCard, id};
}
