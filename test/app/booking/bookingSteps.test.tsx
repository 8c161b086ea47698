import {DAY_MS} from '@permea/domain';
import {screen, waitFor} from '@testing-library/react-native';
import {deleteLabelledSlots, seedLabelledSlot} from '../../helpers/labelledSlots';
import {
  createTestUser,
  getProviderTime,
  OTHER_ADDRESS,
  seedAsset,
  seedRequest,
  TEST_ADDRESS,
  updateDocument,
} from '../../helpers/seed';
import {
  addAsset,
  disconnectNetwork,
  fillField,
  pressButton,
  pressRadio,
  renderApp,
  returnToForeground,
} from '../helpers';
import {renderWithDraft, selectDate, selectSlot, waitForStoredRequest} from './bookingHelpers';

let user;
let draft;

beforeEach(async () => {
  user = await createTestUser({address: {...TEST_ADDRESS, lat: 39.78, lng: -89.65}});
  const asset = await seedAsset({userId: user.id});
  draft = {assetId: asset.id, serviceType: 'repair'};
});

afterEach(deleteLabelledSlots);

describe('step 1', () => {
  it('preselects a sole asset', async () => {
    await renderApp(user);

    await pressButton('Book service');

    expect(await screen.findByRole('radio', {name: /Kitchen RO/})).toBeChecked();
  });

  it('can continue with an asset that is added from it', async () => {
    await renderApp(user, {name: 'BookingAsset'});

    await addAsset('Plant skid');

    expect(await screen.findByRole('radio', {name: /Plant skid/})).toBeChecked();
    await waitFor(() => expect(screen.getByRole('button', {name: 'Continue'})).toBeEnabled());
  });

  it('states that an unsynced asset cannot be booked yet', async () => {
    await renderApp(user, {name: 'BookingAsset'});
    await screen.findByText('Kitchen RO');
    await disconnectNetwork();

    await addAsset('Plant skid');

    expect(await screen.findByText('You can book once this asset has synced.')).toBeOnTheScreen();
  });

  it("links to an asset's open request", async () => {
    const {assetId} = await seedRequest({userId: user.id, reference: 'SR-24117'});
    await renderApp(user, {name: 'AssetDetail', params: {assetId}});
    await screen.findByText(/SR-24117/);
    await pressButton('Book service');

    await pressButton('View request');

    expect(await screen.findByRole('heading', {name: 'SR-24117'})).toBeOnTheScreen();
  });

  it('searches a long list', async () => {
    await Promise.all(
      [1, 2, 3, 4, 5, 6].map(floor => seedAsset({userId: user.id, nickname: `Floor ${floor}`})),
    );
    await renderApp(user, {name: 'BookingAsset'});

    await fillField('Search assets', 'floor 6');

    expect(screen.getByRole('radio')).toHaveTextContent(/Floor 6/);
  });
});

describe('step 2', () => {
  beforeEach(() => renderWithDraft(user, draft, 'BookingService'));

  it('keeps a description over the limit and shows the error', async () => {
    await fillField('Describe the problem', 'x'.repeat(501));

    await pressButton('Continue');

    expect(await screen.findByText('Use 500 characters or fewer.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Describe the problem')).toHaveDisplayValue('x'.repeat(501));
  });

  it('keeps the description while a suggested guide is read', async () => {
    await fillField('Describe the problem', 'The water flows slowly');
    await pressButton('Try first: Water flows slowly');
    await screen.findByTestId('HtmlView');

    await pressButton('Back');

    expect(await screen.findByLabelText('Describe the problem')).toHaveDisplayValue(
      'The water flows slowly',
    );
  });
});

describe('step 3', () => {
  beforeEach(() => renderWithDraft(user, draft, 'BookingSlot'));

  it('preselects the first bookable day', async () => {
    const [firstBookableDay] = await screen.findAllByRole('radio', {disabled: false});

    expect(firstBookableDay).toBeChecked();
  });

  it('disables a full slot', async () => {
    const [fullSlot] = await Promise.all([seedLabelledSlot({booked: 3}), seedLabelledSlot()]);

    await selectDate(fullSlot);

    expect(await screen.findByRole('radio', {name: fullSlot.timePattern})).toBeDisabled();
  });

  it('clears the selected time when the day changes', async () => {
    await selectSlot(await seedLabelledSlot());

    await selectDate(await seedLabelledSlot({start: getProviderTime(4, '18:00')}));

    expect(screen.getByRole('button', {name: 'Continue'})).toBeDisabled();
  });

  it('shows the empty state when the booking window has no slot', async () => {
    await screen.findByLabelText('Next month');
    const futureMs = Date.now() + 400 * DAY_MS;
    const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(futureMs);

    returnToForeground();
    nowSpy.mockRestore();

    expect(await screen.findByText('No times available')).toBeOnTheScreen();
  });
});

describe('steps 4 and 5', () => {
  beforeEach(async () => {
    draft.slotId = (await seedLabelledSlot()).id;
  });

  async function continueAndSubmit() {
    await pressButton('Continue');
    await pressButton('Submit request');
    await screen.findByText('Booking sent');
    return waitForStoredRequest(user.id);
  }

  it("sends the profile's pin with an unedited address", async () => {
    await renderWithDraft(user, draft, 'BookingContact');
    await fillField('Contact phone', '2175550199');

    const request = await continueAndSubmit();

    expect(request.address).toMatchObject({line: '18 Lakeview Road', lat: 39.78, lng: -89.65});
  });

  it('drops the pin from an edited address', async () => {
    await renderWithDraft(user, draft, 'BookingContact');
    await fillField('Street address', '20 Lakeview Road');

    const request = await continueAndSubmit();

    expect(request.address).toEqual({
      line: '20 Lakeview Road',
      city: 'Springfield',
      postcode: '62704',
    });
  });

  it('normalizes a pasted phone number', async () => {
    await renderWithDraft(user, draft, 'BookingContact');
    await fillField('Contact phone', '\u202D+1\uFE0D (201) 555-0123\u202C');

    const request = await continueAndSubmit();

    expect(request.contactPhone).toBe('+12015550123');
  });

  it('rejects a phone number that is too short', async () => {
    await renderWithDraft(user, draft, 'BookingContact');
    await fillField('Contact phone', '555');

    await pressButton('Continue');

    expect(await screen.findByText(/Enter 7 to 15 digits/)).toBeOnTheScreen();
  });

  it("starts from the asset's own address", async () => {
    await updateDocument(`assets/${draft.assetId}`, {address: OTHER_ADDRESS});

    await renderWithDraft(user, draft, 'BookingContact');

    expect(await screen.findByLabelText('Street address')).toHaveDisplayValue('4 Mill Lane');
  });

  it("follows a change of the profile's address after only the phone was edited", async () => {
    await renderWithDraft(user, draft, 'BookingContact');
    await fillField('Contact phone', '2175550199');
    await pressButton('Continue');
    await screen.findByText('All correct?');

    await updateDocument(`users/${user.id}`, {address: OTHER_ADDRESS});

    expect(await screen.findByText('4 Mill Lane')).toBeOnTheScreen();
  });

  it('does not carry a typed address over to an asset at another site', async () => {
    await seedAsset({userId: user.id, nickname: 'Plant skid', address: OTHER_ADDRESS});
    await renderWithDraft(user, draft, 'BookingContact');
    await fillField('Street address', '20 Lakeview Road');
    await pressButton('Continue');

    await pressButton('Change asset');
    await pressRadio(/Plant skid/);
    await pressButton('Continue');

    expect(await screen.findByText('4 Mill Lane')).toBeOnTheScreen();
  });

  it('shows a change made from the review step after going back', async () => {
    await renderWithDraft(user, draft, 'BookingContact', 'BookingReview');
    await pressButton('Change address and phone');
    await fillField('City', 'Decatur');
    await pressButton('Continue');
    await screen.findByText('All correct?');

    await pressButton('Back');

    expect(await screen.findByDisplayValue('Decatur')).toBeOnTheScreen();
  });
});
