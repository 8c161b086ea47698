export const giftCards = {};
