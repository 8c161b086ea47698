import {screen} from '@testing-library/react-native';
import {useToday} from '../../../src/hooks/useClock';
import {createTestUser, seedBill, seedGiftCard} from '../../helpers/seed';
import {pressButton, renderApp} from '../helpers';

// Mocking Date.now instead would expire the ID token.
jest.mock('../../../src/hooks/useClock', () => ({
  ...jest.requireActual('../../../src/hooks/useClock'),
  useToday: jest.fn(),
}));

it.each([
  ['2027-03-31', 'Covers $20.00 · Balance $20.00'],
  ['2027-04-01', 'Expired'],
])('on %s, describes a card that expires on 31 March as "%s"', async (today, expectedText) => {
  jest.mocked(useToday).mockReturnValue(today);
  const user = await createTestUser();
  const bill = await seedBill({userId: user.id});
  await seedGiftCard({userId: user.id, expiresAt: '2027-03-31'});
  await renderApp(user, {name: 'BillDetail', params: {billId: bill.id}});

  await pressButton('Apply gift card');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
