import {screen} from '@testing-library/react-native';
import {createTestUser, seedBill, seedRequest, updateDocument} from '../../helpers/seed';
import {disconnectNetwork, pressButton, renderApp} from '../helpers';

let user;

beforeEach(async () => {
  user = await createTestUser();
});

async function renderBill(fields = {}) {
  const bill = await seedBill({userId: user.id, ...fields});
  await renderApp(user, {name: 'BillDetail', params: {billId: bill.id}});
  await screen.findByText('Subtotal');
  return bill;
}

it('shows the full breakdown in order', async () => {
  await renderBill({giftCardApplied: 20, distanceKm: 12.5});

  expect(screen.getAllByRole('group').map(row => row.props['aria-label'])).toEqual([
    'RO membrane, 1 × $40.00, $40.00',
    'Sediment filter, 2 × $7.50, $15.00',
    'Service charge, $10.00',
    'Distance fee (12.5 km), $5.00',
    'Loyalty discount, −$8.00',
    'Subtotal, $62.00',
    'Tax (10%), $6.20',
    'Gift card applied, −$20.00',
    'Total, $48.20',
  ]);
});

it.each([
  [13.25, 0.18, 'Tax (18%), $2.39'],
  [140, 0.09975, 'Tax (9.975%), $13.97'],
])('rounds the half cent of %d at taxRate %d up', async (serviceCharge, taxRate, expectedRow) => {
  await renderBill({items: [], discounts: [], distanceFee: 0, serviceCharge, taxRate});

  expect(screen.getByLabelText(expectedRow)).toBeOnTheScreen();
});

it('shows the calculated total when the stored one differs', async () => {
  await renderBill({total: 99});

  expect(screen.getByLabelText('Total, $68.20')).toBeOnTheScreen();
  expect(screen.queryByText('$99.00')).not.toBeOnTheScreen();
});

it("formats amounts in the bill's currency", async () => {
  await renderBill({currency: 'INR'});

  expect(screen.getByLabelText('Total, ₹68.20')).toBeOnTheScreen();
});

it("shows the provider's payment instructions on an unpaid bill", async () => {
  await renderBill();

  expect(screen.getByText(/^Pay your technician, or by bank transfer/)).toBeOnTheScreen();
});

it.each([
  ['paid', 'Paid in full'],
  ['void', 'This bill was cancelled'],
])('offers no way to pay once the bill becomes %s', async (status, expectedNote) => {
  const bill = await renderBill();

  await updateDocument(`bills/${bill.id}`, {status});

  expect(await screen.findByText(expectedNote)).toBeOnTheScreen();
  expect(screen.queryByText('How to pay')).not.toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Apply gift card'})).not.toBeOnTheScreen();
});

it('disables Apply gift card offline, with the reason', async () => {
  await renderBill();

  await disconnectNetwork();

  expect(
    await screen.findByText('Connect to the internet to apply a gift card.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Apply gift card'})).toBeDisabled();
});

it('opens its request', async () => {
  const request = await seedRequest({userId: user.id, status: 'cancelled'});
  await renderBill({requestId: request.id});

  await pressButton(/View request/);

  expect(await screen.findByRole('heading', {name: request.reference})).toBeOnTheScreen();
});

it("shows Not found for another user's bill", async () => {
  const otherUser = await createTestUser();
  const bill = await seedBill({userId: otherUser.id});

  await renderApp(user, {name: 'BillDetail', params: {billId: bill.id}});

  expect(await screen.findByText('Not found')).toBeOnTheScreen();
});
