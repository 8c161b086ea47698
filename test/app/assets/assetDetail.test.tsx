import {screen} from '@testing-library/react-native';
import {createTestUser, OTHER_ADDRESS, seedAsset, seedRequest} from '../../helpers/seed';
import {renderApp} from '../helpers';

let user;

beforeEach(async () => {
  user = await createTestUser();
});

function renderAssetDetail(assetId) {
  return renderApp(user, {name: 'AssetDetail', params: {assetId}});
}

it('shows every field of the asset', async () => {
  const asset = await seedAsset({
    userId: user.id,
    brand: 'Northfield',
    model: 'PureFlow 700',
    serialNumber: 'NF-1354',
    installDate: '2025-03-03',
    locationNote: 'Under the sink',
    address: OTHER_ADDRESS,
    lastServiceAt: Date.parse('2026-07-15T18:00Z'),
  });

  await renderAssetDetail(asset.id);

  expect(await screen.findByRole('heading', {name: 'Kitchen RO'})).toBeOnTheScreen();
  for (const expectedText of [
    'RO system · PureFlow 700',
    'Under the sink',
    'Northfield',
    'NF-1354',
    '3 March 2025',
    '4 Mill Lane, Decatur 62521',
    '15 July 2026',
  ]) {
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  }
});

it('counts the due date from the install date', async () => {
  const asset = await seedAsset({
    userId: user.id,
    installDate: '2026-01-31',
    serviceIntervalMonths: 1,
  });

  await renderAssetDetail(asset.id);

  expect(await screen.findByText('Due 28 Feb 2026')).toBeOnTheScreen();
});

it("lists only this asset's requests", async () => {
  const request = await seedRequest({
    userId: user.id,
    status: 'cancelled',
    serviceType: 'repair',
  });
  await seedRequest({userId: user.id, status: 'cancelled', serviceType: 'inspection'});

  await renderAssetDetail(request.assetId);

  expect(await screen.findByText('Repair')).toBeOnTheScreen();
  expect(screen.queryByText('Inspection')).not.toBeOnTheScreen();
});

it('shows Not found for an unknown assetId', async () => {
  await renderAssetDetail('unknown');

  expect(await screen.findByText('Not found')).toBeOnTheScreen();
});
