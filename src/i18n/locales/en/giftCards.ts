export const giftCards = {
  title: 'Gift cards',
  code: 'Gift card code',
  add: 'Add gift card',
  added: 'Gift card added',
  alreadyAdded: 'This gift card is already in your account.',
  offline: 'Connect to the internet to add a gift card.',
  yourCards: 'Your cards',
  emptyTitle: 'No gift cards yet',
  emptyMessage: 'Enter a code above, then use the card on any unpaid bill.',
  balance: 'Balance',
  ofInitialValue: 'of {{initialValue}}',
  balanceOfInitialValue: '{{balance}} of {{initialValue}}',
  validUntil: 'Valid until {{date}}',
  statuses: {
    used_up: 'Used up',
    expired: 'Expired',
  },
};
