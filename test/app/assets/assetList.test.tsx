import {DAY_MS} from '@permea/domain';
import {screen} from '@testing-library/react-native';
import {createTestUser, OTHER_ADDRESS, seedAsset, seedRequest} from '../../helpers/seed';
import {fillField, renderApp} from '../helpers';

let user;

beforeEach(async () => {
  user = await createTestUser();
});

describe('Assets', () => {
  it('sorts by nickname, with numbers in numeric order', async () => {
    await seedAsset({userId: user.id, nickname: 'Unit 10'});
    await seedAsset({userId: user.id, nickname: 'unit 2'});

    await renderApp(user, {name: 'Assets'});

    const nicknames = await screen.findAllByText(/^unit/i);
    expect(nicknames.map(text => text.props.children)).toEqual(['unit 2', 'Unit 10']);
  });

  it('shows the type and the model', async () => {
    await seedAsset({userId: user.id, model: 'PureFlow 700'});

    await renderApp(user, {name: 'Assets'});

    expect(await screen.findByText('RO system · PureFlow 700')).toBeOnTheScreen();
  });

  it("shows the last service date in the provider's time zone", async () => {
    await seedAsset({userId: user.id, lastServiceAt: Date.parse('2026-07-15T02:00Z')});

    await renderApp(user, {name: 'Assets'});

    expect(await screen.findByText('Last service 14 Jul 2026')).toBeOnTheScreen();
  });

  it.each([
    [175, 'Due soon'],
    [200, 'Overdue'],
  ])('marks an RO system that was maintained %i days ago as %s', async (dayCount, expectedChip) => {
    await seedAsset({userId: user.id, lastMaintenanceAt: Date.now() - dayCount * DAY_MS});

    await renderApp(user, {name: 'Assets'});

    expect(await screen.findByText(expectedChip)).toBeOnTheScreen();
  });

  it('marks an asset with an open request as Booked', async () => {
    await seedRequest({userId: user.id});

    await renderApp(user, {name: 'Assets'});

    expect(await screen.findByText('Booked')).toBeOnTheScreen();
  });
});

describe('Asset search', () => {
  beforeEach(async () => {
    await seedAsset({userId: user.id, nickname: 'Kitchen RO'});
    await seedAsset({
      userId: user.id,
      type: 'vessel',
      nickname: 'Café softener',
      serialNumber: 'NF-1354',
      address: OTHER_ADDRESS,
    });
    await renderApp(user, {name: 'Assets'});
    await screen.findByText('Kitchen RO');
  });

  it.each([' CAFE ', 'nf1354', 'decatur vessel'])(
    'matches only one asset for %j',
    async searchText => {
      await fillField('Search assets', searchText);

      expect(screen.getByText('Café softener')).toBeOnTheScreen();
      expect(screen.queryByText('Kitchen RO')).not.toBeOnTheScreen();
    },
  );

  it('shows the empty state when no asset matches', async () => {
    await fillField('Search assets', 'boiler');

    expect(screen.getByText('No matching assets')).toBeOnTheScreen();
  });
});
