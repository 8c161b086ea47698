import {DAY_MS} from '@permea/domain';
import {screen} from '@testing-library/react-native';
import {createTestUser, seedAsset, seedBill, seedRequest} from '../../helpers/seed';
import {pressButton, renderApp} from '../helpers';

let user;

beforeEach(async () => {
  user = await createTestUser();
});

function seedOverdueAsset() {
  return seedAsset({userId: user.id, installDate: '2025-01-01'});
}

describe('the next appointment', () => {
  it.each([
    ['requested', 'Awaiting confirmation'],
    ['assigned', 'Assigned to Daniel Okafor'],
    ['in_progress', 'Happening now'],
  ])('with status %s reads %j', async (status, expectedText) => {
    await seedRequest({userId: user.id, status});

    await renderApp(user);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('skips a request whose slot has passed', async () => {
    await seedRequest({userId: user.id, serviceType: 'repair', slotStart: Date.now() - DAY_MS});
    await seedRequest({userId: user.id, serviceType: 'inspection'});

    await renderApp(user);

    expect(await screen.findByText('Kitchen RO · Inspection')).toBeOnTheScreen();
  });

  describe('with a request in progress whose slot has passed', () => {
    beforeEach(() =>
      seedRequest({
        userId: user.id,
        serviceType: 'repair',
        status: 'in_progress',
        slotStart: Date.now() - DAY_MS,
      }),
    );

    it('is an upcoming request', async () => {
      await seedRequest({userId: user.id, serviceType: 'inspection'});

      await renderApp(user);

      expect(await screen.findByText('Kitchen RO · Inspection')).toBeOnTheScreen();
    });

    it('is the request in progress when none is upcoming', async () => {
      await renderApp(user);

      expect(await screen.findByText('Kitchen RO · Repair')).toBeOnTheScreen();
    });
  });

  it('shows the empty state when no visit is booked', async () => {
    await seedAsset({userId: user.id});

    await renderApp(user);

    expect(await screen.findByText('No visit coming up')).toBeOnTheScreen();
  });
});

describe('Needs your attention', () => {
  it('lists only unpaid bills', async () => {
    await seedBill({userId: user.id, giftCardApplied: 20});
    await seedBill({userId: user.id, status: 'paid'});

    await renderApp(user);

    expect(await screen.findByText(/to pay/)).toHaveTextContent('$48.20 to pay');
  });

  it('omits an issued bill with a total of 0', async () => {
    await seedBill({userId: user.id, discounts: [{label: 'Warranty', amount: 70}]});
    await seedBill({userId: user.id});

    await renderApp(user);

    await screen.findByText('$68.20 to pay');
    expect(screen.queryByText('$0.00 to pay')).not.toBeOnTheScreen();
  });

  it('lists an overdue asset', async () => {
    await seedOverdueAsset();

    await renderApp(user);

    expect(await screen.findByText('Service overdue')).toBeOnTheScreen();
  });

  it('omits an overdue asset that has an open request', async () => {
    const asset = await seedOverdueAsset();
    await seedRequest({userId: user.id, assetId: asset.id});

    await renderApp(user);

    await screen.findByText('Open requests');
    expect(screen.queryByText('Service overdue')).not.toBeOnTheScreen();
  });

  it('shows the rows after the fifth on request', async () => {
    await Promise.all(Array.from({length: 7}, seedOverdueAsset));
    await renderApp(user);

    await pressButton('Show more');

    expect(screen.getAllByText('Service overdue')).toHaveLength(7);
  });
});
