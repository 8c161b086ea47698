import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  createTestUser,
  getAsset,
  getUserAssets,
  OTHER_ADDRESS,
  seedAsset,
  seedNotification,
  seedRequest,
} from '../../helpers/seed';
import {
  device,
  fillAddress,
  fillField,
  fillRequiredAssetFields,
  pressButton,
  pressRadio,
  pressSwitch,
  renderApp,
  waitForSingleItem,
} from '../helpers';

let user;

beforeEach(async () => {
  user = await createTestUser();
});

const waitForStoredAsset = () => waitForSingleItem(() => getUserAssets(user.id));

describe('Add asset', () => {
  beforeEach(() => renderApp(user, {name: 'AssetAdd'}));

  it('stores the trimmed fields', async () => {
    await pressRadio('Skid');
    await fillField('Nickname', '  Plant skid ');
    await fillField('Model', '1000 LPH\n');

    await pressButton('Save asset');

    expect(await waitForStoredAsset()).toMatchObject({
      type: 'skid',
      nickname: 'Plant skid',
      model: '1000 LPH',
    });
  });

  it('stores the install date from the picker', async () => {
    await fillRequiredAssetFields('Plant skid');
    await pressButton(/Install date/);
    fireEvent(screen.getByTestId('DatePicker'), 'change', '2025-03-03');

    await pressButton('Save asset');

    expect(await waitForStoredAsset()).toMatchObject({installDate: '2025-03-03'});
  });

  it("steps the service interval from the type's default", async () => {
    await fillRequiredAssetFields('Plant skid');
    await pressButton('Longer interval');

    await pressButton('Save asset');

    expect(await waitForStoredAsset()).toMatchObject({serviceIntervalMonths: 4});
  });

  it('stores the address of another site', async () => {
    await fillRequiredAssetFields('Plant skid');
    await pressSwitch('Installed at another address');
    await fillAddress(OTHER_ADDRESS);

    await pressButton('Save asset');

    expect((await waitForStoredAsset()).address).toEqual(OTHER_ADDRESS);
  });

  it('requires a type', async () => {
    await fillField('Nickname', 'Plant skid');

    await pressButton('Save asset');

    expect(await screen.findByText('Choose a type.')).toBeOnTheScreen();
  });

  it.each([
    ['   ', 'This is required.'],
    ['x'.repeat(41), 'Use 40 characters or fewer.'],
  ])('keeps the nickname %j and shows %j', async (nickname, expectedError) => {
    await fillField('Nickname', nickname);

    await pressButton('Save asset');

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
    expect(screen.getByLabelText('Nickname').props.value).toBe(nickname);
  });

  it('asks before closing an edited form', async () => {
    await fillField('Nickname', 'Plant skid');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('opens empty after its draft was discarded', async () => {
    await fillField('Nickname', 'Plant skid');
    await pressButton('Close');
    await pressButton('Discard changes');

    await pressButton('Add asset');

    expect(await screen.findByLabelText('Nickname')).toHaveDisplayValue('');
  });

  describe('when a screen above the edited form returns to Assets', () => {
    beforeEach(async () => {
      const {id: requestId} = await seedRequest({userId: user.id});
      const {id: notificationId} = await seedNotification({userId: user.id, requestId});
      await fillField('Nickname', 'Plant skid');
      act(() => device.localNotifier.emitPress({notificationId, requestId}));
      await pressButton(/Kitchen RO/);
      await pressButton('Edit asset');
      await pressButton('Save asset');
    });

    it('closes without asking', async () => {
      expect(await screen.findByLabelText('Search assets')).toBeOnTheScreen();
    });

    it('keeps its draft', async () => {
      await pressButton('Add asset');

      expect(await screen.findByLabelText('Nickname')).toHaveDisplayValue('Plant skid');
    });
  });
});

describe('Edit asset', () => {
  it('removes a field that is cleared', async () => {
    const asset = await seedAsset({userId: user.id, brand: 'Northfield'});
    await renderApp(user, {name: 'AssetEdit', params: {assetId: asset.id}});
    await fillField('Brand', '');

    await pressButton('Save asset');

    await waitFor(async () => expect((await getAsset(asset.id)).brand).toBeUndefined());
  });

  it('deletes the asset after a confirmation', async () => {
    const asset = await seedAsset({userId: user.id});
    await renderApp(user, {name: 'AssetEdit', params: {assetId: asset.id}});

    await pressButton('Delete asset');
    await pressButton('Delete');

    await waitFor(async () => expect(await getAsset(asset.id)).toBeUndefined());
  });

  it('blocks the delete while a request is open', async () => {
    const request = await seedRequest({userId: user.id});
    await renderApp(user, {name: 'AssetEdit', params: {assetId: request.assetId}});

    await pressButton('Delete asset');

    expect(await screen.findByText('This asset has an open request')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Delete'})).not.toBeOnTheScreen();
  });
});
