import {screen} from '@testing-library/react-native';
import {createTestUser, seedAsset, seedRequest} from '../../helpers/seed';
import {renderApp} from '../helpers';

let user;

beforeEach(async () => {
  user = await createTestUser();
});

function renderAssetDetail(assetId) {
  return renderApp(user, {name: 'AssetDetail', params: {assetId}});
}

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
