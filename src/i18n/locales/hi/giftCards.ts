import type {en} from '../en';

export const giftCards: typeof en.giftCards = {};
