import {screen} from '@testing-library/react-native';
import {
  createTestUser,
  getBill,
  getGiftCard,
  seedBill,
  seedGiftCard,
  updateDocument,
} from '../../helpers/seed';
import {
  disconnectNetwork,
  dropNextResponse,
  failNextCall,
  fillField,
  interceptNextCall,
  pressButton,
  pressRadio,
  renderApp,
} from '../helpers';

let user;
let bill;

beforeEach(async () => {
  user = await createTestUser();
  bill = await seedBill({userId: user.id});
});

async function openSheet() {
  await renderApp(user, {name: 'BillDetail', params: {billId: bill.id}});
  await pressButton('Apply gift card');
}

it('shows the redemption amount and the remaining total', async () => {
  await seedGiftCard({userId: user.id, balance: 100});

  await openSheet();

  expect(await screen.findByText('Covers $68.20 · Balance $100.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Left to pay afterwards, $0.00')).toBeOnTheScreen();
});

it('preselects the card that expires first', async () => {
  await seedGiftCard({userId: user.id, balance: 30, expiresAt: '2099-12-31'});
  await seedGiftCard({userId: user.id, balance: 10, expiresAt: '2098-12-31'});

  await openSheet();

  expect(await screen.findByRole('radio', {name: /Covers \$10\.00/})).toBeChecked();
});

it('debits only the remaining amount from a second card', async () => {
  const firstCard = await seedGiftCard({userId: user.id, balance: 50, expiresAt: '2098-12-31'});
  const secondCard = await seedGiftCard({userId: user.id, balance: 50});
  await openSheet();
  await pressButton('Apply $50.00');
  await screen.findByText('$50.00 was paid from your gift card.');

  await pressButton('Apply gift card');
  await pressButton('Apply $18.20');

  expect(await screen.findByText('$18.20 was paid from your gift card.')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Total, $0.00')).toBeOnTheScreen();
  expect(await getGiftCard(firstCard.id)).toMatchObject({balance: 0});
  expect(await getGiftCard(secondCard.id)).toMatchObject({balance: 31.8});
});

it.each([
  ['Expired', {expiresAt: '2020-03-31'}],
  ['No balance left', {balance: 0, status: 'used_up'}],
  ['In INR, but this bill is in USD', {currency: 'INR'}],
])('disables a card with the reason "%s"', async (expectedReason, fields) => {
  await seedGiftCard({userId: user.id, ...fields});

  await openSheet();

  expect(await screen.findByRole('radio', {name: new RegExp(expectedReason)})).toBeDisabled();
  expect(screen.queryByRole('button', {name: /^Apply \$/})).not.toBeOnTheScreen();
});

it('opens on the code form when the user has no card', async () => {
  const giftCard = await seedGiftCard();
  await openSheet();

  await fillField('Gift card code', giftCard.code);
  await pressButton('Add gift card');

  expect(await screen.findByRole('button', {name: 'Apply $20.00'})).toBeEnabled();
});

it('selects a card that is added in the sheet', async () => {
  await seedGiftCard({userId: user.id, expiresAt: '2098-12-31'});
  const newCard = await seedGiftCard({balance: 35});
  await openSheet();

  await pressButton('Enter a new code');
  await fillField('Gift card code', newCard.code);
  await pressButton('Add gift card');

  expect(await screen.findByRole('radio', {name: /Covers \$35\.00/})).toBeChecked();
});

it.each([
  {
    buttonName: 'Retry',
    balance: 20,
    appliedAmount: '20.00',
    expectedTotal: '48.20',
    expectedBalance: 0,
  },
  {
    buttonName: 'Apply $20.00',
    balance: 20,
    appliedAmount: '20.00',
    expectedTotal: '48.20',
    expectedBalance: 0,
  },
  {
    buttonName: 'Retry',
    balance: 100,
    appliedAmount: '68.20',
    expectedTotal: '0.00',
    expectedBalance: 31.8,
  },
  {
    buttonName: 'Apply $68.20',
    balance: 100,
    appliedAmount: '68.20',
    expectedTotal: '0.00',
    expectedBalance: 31.8,
  },
])(
  'debits a card of $balance once when $buttonName follows a lost response',
  async ({buttonName, balance, appliedAmount, expectedTotal, expectedBalance}) => {
    const giftCard = await seedGiftCard({userId: user.id, balance});
    await openSheet();
    dropNextResponse('applyGiftCard');
    await pressButton(`Apply $${appliedAmount}`);
    await screen.findByText('Something went wrong on our side.');
    await screen.findByLabelText(`Total, $${expectedTotal}`, {includeHiddenElements: true});

    await pressButton(buttonName);

    expect(
      await screen.findByText(`$${appliedAmount} was paid from your gift card.`),
    ).toBeOnTheScreen();
    expect(await getBill(bill.id)).toMatchObject({giftCardApplied: Number(appliedAmount)});
    expect(await getGiftCard(giftCard.id)).toMatchObject({balance: expectedBalance});
  },
);

describe('choosing another card after a failed attempt', () => {
  beforeEach(async () => {
    await seedGiftCard({userId: user.id, expiresAt: '2098-12-31'});
    await seedGiftCard({userId: user.id, balance: 35});
    await openSheet();
    failNextCall('applyGiftCard');
    await pressButton('Apply $20.00');
    await screen.findByRole('button', {name: 'Retry'});
    await pressRadio(/Covers \$35\.00/);
  });

  it("hides the attempt's Retry", () => {
    expect(screen.queryByRole('button', {name: 'Retry'})).not.toBeOnTheScreen();
  });

  it('applies the chosen card', async () => {
    await pressButton('Apply $35.00');

    expect(await screen.findByText('$35.00 was paid from your gift card.')).toBeOnTheScreen();
  });
});

it("shows a card's live state after the server refuses it", async () => {
  const giftCard = await seedGiftCard({userId: user.id});
  await openSheet();
  interceptNextCall('applyGiftCard', async forwardRequest => {
    await updateDocument(`giftCards/${giftCard.id}`, {balance: 0, status: 'used_up'});
    return forwardRequest();
  });

  await pressButton('Apply $20.00');

  expect(await screen.findByText('This gift card has no balance left.')).toBeOnTheScreen();
  expect(await screen.findByRole('radio', {name: /No balance left/})).toBeDisabled();
});

it('shows bill_not_payable when the bill is paid while the sheet is open', async () => {
  await seedGiftCard({userId: user.id});
  await openSheet();

  await updateDocument(`bills/${bill.id}`, {status: 'paid'});

  expect(await screen.findByText('This bill has nothing left to pay.')).toBeOnTheScreen();
});

it('disables Apply when the connection is lost while the sheet is open', async () => {
  await seedGiftCard({userId: user.id});
  await openSheet();
  await screen.findByRole('radio');

  await disconnectNetwork();

  expect(screen.getByRole('button', {name: 'Apply $20.00'})).toBeDisabled();
});
