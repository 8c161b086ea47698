import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen} from '@testing-library/react-native';
import type {BookingDraft} from '../../../src/store/bookingDraft';
import type {LabelledSlot} from '../../helpers/labelledSlots';
import {getDraftsEntry} from '../../helpers/routeStack';
import {getUserRequests, updateDocument} from '../../helpers/seed';
import {interceptNextCall, pressButton, pressRadio, renderApp, waitForSingleItem} from '../helpers';

/** Renders the app with a stored booking `draft`, on Home or with `routeNames` above it. */
export async function renderWithDraft(user, draft: BookingDraft, ...routeNames: string[]) {
  const routeStack = ['Tabs', ...routeNames].map(routeName => ({name: routeName}));
  const {name, value} = getDraftsEntry(user.id, {booking: draft, routeStack});
  await AsyncStorage.setItem(name, value);
  await renderApp(user);
}

export async function selectDate({monthLabel, dateLabel}: LabelledSlot) {
  await screen.findByLabelText('Next month');
  if (!screen.queryByText(monthLabel)) {
    await pressButton('Next month');
  }
  await pressRadio(dateLabel);
}

export async function selectSlot(slot: LabelledSlot) {
  await selectDate(slot);
  await pressRadio(slot.timePattern);
}

export function waitForStoredRequest(userId: string) {
  return waitForSingleItem(() => getUserRequests(userId));
}

export function markSlotFull({id, capacity}: LabelledSlot) {
  return updateDocument(`slots/${id}`, {booked: capacity});
}

/** Another customer's booking commits while the next call to `name` is in flight. */
export function markSlotFullDuringNextCall(name: string, slot: LabelledSlot) {
  interceptNextCall(name, forwardRequest => markSlotFull(slot).then(forwardRequest));
}
