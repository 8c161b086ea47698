import {screen, waitFor} from '@testing-library/react-native';
import {createTestUser, seedAsset, seedRequest} from '../../helpers/seed';
import {
  expireSession,
  fillField,
  fillRequiredAssetFields,
  pressButton,
  pressRadio,
  pressTab,
  renderApp,
  restartApp,
  signInAs,
  waitUntilStored,
} from '../helpers';
import {renderWithDraft} from './bookingHelpers';

let user;
let draft;

beforeEach(async () => {
  user = await createTestUser();
  const asset = await seedAsset({userId: user.id});
  draft = {assetId: asset.id, serviceType: 'repair', description: 'It hums.'};
});

describe('a booking in progress', () => {
  beforeEach(async () => {
    await renderApp(user, {name: 'AssetDetail', params: {assetId: draft.assetId}});
    await pressButton('Book service');
    await pressRadio('Repair');
    await fillField('Describe the problem', 'It hums.');
  });

  it('reopens at its step after the session expires', async () => {
    await expireSession(user);
    await screen.findByText(/Your session has expired/);

    await signInAs(user);

    expect(await screen.findByText('We kept your booking.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Describe the problem')).toHaveDisplayValue('It hums.');
  });

  it('resumes from Home after a restart, above its earlier steps', async () => {
    await waitUntilStored('It hums.');
    await restartApp();

    await pressButton(/Finish your booking/);
    await screen.findByText('Step 3 of 5');
    await pressButton('Back');

    expect(await screen.findByLabelText('Describe the problem')).toHaveDisplayValue('It hums.');
  });

  it('resumes after Finish later', async () => {
    await pressButton('Back');
    await pressButton('Finish later');

    await pressButton('Book service');

    expect(await screen.findByText('We kept your booking.')).toBeOnTheScreen();
  });

  it('starts empty after Discard booking', async () => {
    await pressButton('Back');
    await pressButton('Discard booking');

    await pressButton('Book service');

    expect(await screen.findByLabelText('Describe the problem')).toHaveDisplayValue('');
  });
});

describe('a booking under a screen that returns to Assets', () => {
  beforeEach(async () => {
    await renderWithDraft(user, draft, 'BookingService', 'AssetAdd');
    await fillRequiredAssetFields('Plant skid');
    await pressButton('Save asset');
  });

  it('closes without asking', async () => {
    expect(await screen.findByLabelText('Search assets')).toBeOnTheScreen();
  });

  it('keeps its draft', async () => {
    await pressTab('Home');

    expect(await screen.findByText('Finish your booking')).toBeOnTheScreen();
  });
});

describe('a restored draft', () => {
  it.each([
    [{slotId: 'deleted'}, 'Step 3 of 5', 'That time is no longer available'],
    [{assetId: 'deleted'}, 'Step 1 of 5', /The asset you chose has been deleted/],
  ])('with %j returns to %s', async (fields, expectedStep, expectedMessage) => {
    await renderWithDraft(user, {...draft, ...fields});

    await pressButton(/Finish your booking/);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByText(expectedStep)).toBeOnTheScreen();
  });

  it('is emptied by Start over', async () => {
    await renderWithDraft(user, draft);
    await pressButton(/Finish your booking/);

    await pressButton('Start over');
    await pressButton('Discard and start new');
    await screen.findByText('Step 1 of 5');
    await pressButton('Continue');

    expect(await screen.findByLabelText('Describe the problem')).toHaveDisplayValue('');
  });

  it('is removed from Home when its submission has committed', async () => {
    const {id} = await seedRequest({userId: user.id, assetId: draft.assetId});

    await renderWithDraft(user, {...draft, requestId: id, submittedRequestIds: [id]});

    await screen.findByText('Open requests');
    await waitFor(() => expect(screen.queryByText('Finish your booking')).not.toBeOnTheScreen());
  });

  it('opens the request that committed before an edit, and says that the edit is not in it', async () => {
    const {id} = await seedRequest({userId: user.id, assetId: draft.assetId});

    await renderWithDraft(user, {...draft, submittedRequestIds: [id]}, 'BookingService');

    expect(await screen.findByText(/your later changes are not in it/)).toBeOnTheScreen();
    expect(await screen.findByText('Booking sent')).toBeOnTheScreen();
  });
});

describe('a quick booking', () => {
  async function startQuickBookingWithDraft() {
    await seedAsset({userId: user.id, nickname: 'Plant skid', installDate: '2024-01-01'});
    await renderWithDraft(user, draft);
    await pressButton('Book Plant skid');
  }

  it("reviews a finished request's service type after Book again", async () => {
    const request = await seedRequest({
      userId: user.id,
      serviceType: 'inspection',
      status: 'cancelled',
    });
    await renderApp(user, {name: 'RequestDetail', params: {requestId: request.id}});

    await pressButton('Book again');

    await screen.findByRole('button', {name: 'Submit request', disabled: false});
    expect(screen.getByText('Inspection')).toBeOnTheScreen();
  });

  it('replaces a draft with typed text once the user agrees', async () => {
    await startQuickBookingWithDraft();

    await pressButton('Discard and start new');

    await screen.findByText('All correct?');
    expect(screen.getByText('Plant skid')).toBeOnTheScreen();
  });

  it('keeps a draft with typed text when the user declines', async () => {
    await startQuickBookingWithDraft();

    await pressButton('Keep this booking');
    await pressButton('Continue');

    expect(await screen.findByLabelText('Describe the problem')).toHaveDisplayValue('It hums.');
  });
});
