import {screen, waitFor} from '@testing-library/react-native';
import {disableNetwork} from 'firebase/firestore';
import {deleteLabelledSlots, seedLabelledSlot} from '../../helpers/labelledSlots';
import {
  createTestUser,
  getRequest,
  getStatusEvents,
  seedAsset,
  seedRequest,
  updateDocument,
} from '../../helpers/seed';
import {
  disconnectNetwork,
  dropNextResponse,
  failNextCall,
  firebase,
  pressButton,
  renderApp,
  withholdNextResponse,
} from '../helpers';
import {markSlotFullDuringNextCall, selectDate, selectSlot} from './bookingHelpers';

let currentSlot;
let newSlot;
let request;

beforeEach(async () => {
  const user = await createTestUser();
  const asset = await seedAsset({userId: user.id});
  newSlot = await seedLabelledSlot({capacity: 1});
  currentSlot = await seedLabelledSlot({booked: 1});
  request = await seedRequest({userId: user.id, assetId: asset.id, slotId: currentSlot.id});
  await renderApp(user, {name: 'RequestDetail', params: {requestId: request.id}});
  await pressButton('Reschedule');
});

afterEach(deleteLabelledSlots);

it('disables the current slot', async () => {
  await selectDate(currentSlot);

  expect(screen.getByRole('radio', {name: /Your current time/})).toBeDisabled();
});

it('keeps the old slot when the new one was just taken', async () => {
  await selectSlot(newSlot);
  markSlotFullDuringNextCall('rescheduleBooking', newSlot);

  await pressButton('Confirm new time');

  expect(await screen.findByText('Slot just taken')).toBeOnTheScreen();
  expect(await getRequest(request.id)).toMatchObject({slotId: currentSlot.id});
});

it('reschedules on Retry after a server error', async () => {
  await selectSlot(newSlot);
  failNextCall('rescheduleBooking');
  await pressButton('Confirm new time');

  await pressButton('Retry');

  expect(await screen.findByText('You picked a new time.')).toBeOnTheScreen();
});

describe('when the response is lost before the listener reports the move', () => {
  beforeEach(async () => {
    await selectSlot(newSlot);
    await disableNetwork(firebase.firestore);
    dropNextResponse('rescheduleBooking');
    await pressButton('Confirm new time');
    await screen.findByText('You picked a new time.');
  });

  it('stores one new event', async () => {
    expect(await getStatusEvents(request.id)).toHaveLength(2);
  });

  it('returns to the request without Retry', async () => {
    await waitFor(() => expect(screen.queryByText('Retry')).not.toBeOnTheScreen());
  });
});

it('shows no error when the response is lost after the listener reports the move', async () => {
  await selectSlot(newSlot);
  const failCall = withholdNextResponse('rescheduleBooking');
  await pressButton('Confirm new time');
  await screen.findByText('You picked a new time.');

  await failCall();

  expect(screen.queryByText('Something went wrong on our side.')).not.toBeOnTheScreen();
});

it('closes the picker when work starts', async () => {
  await screen.findByLabelText('Next month');

  await updateDocument(`requests/${request.id}`, {status: 'in_progress'});

  expect(await screen.findByText('This request can no longer be changed.')).toBeOnTheScreen();
});

it('is disabled offline, with the reason', async () => {
  await selectSlot(newSlot);

  await disconnectNetwork();

  expect(screen.getByRole('button', {name: 'Confirm new time'})).toBeDisabled();
  expect(screen.getByText('Connect to the internet to reschedule.')).toBeOnTheScreen();
});
