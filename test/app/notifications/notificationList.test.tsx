import {act, screen, waitFor} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {ScreenList} from '../../../src/components/layout/ScreenList';
import {adminFirestore} from '../../helpers/admin';
import {
  createTestUser,
  getUserNotifications,
  seedNotification,
  seedRequest,
} from '../../helpers/seed';
import {device, goOffline, pressButton, renderApp} from '../helpers';

const DENIED_MESSAGE = 'Notifications are off, so you may miss a visit.';

let user;

beforeEach(async () => {
  user = await createTestUser();
  jest.mocked(AppState.addEventListener).mockClear();
});

const renderList = () => renderApp(user, {name: 'NotificationList'});

/** "Update 1" is the newest. */
async function seedNotifications(count: number) {
  const nowMs = Date.now();
  const batch = adminFirestore.batch();
  for (let index = 0; index < count; index++) {
    batch.create(adminFirestore.collection('notifications').doc(), {
      userId: user.id,
      kind: 'status',
      title: `Update ${index + 1}`,
      body: 'Kitchen RO',
      sentAt: new Date(nowMs - index),
      read: false,
    });
  }
  await batch.commit();
}

async function getUnreadTitles() {
  const notifications = await getUserNotifications(user.id);
  return notifications.filter(({read}) => !read).map(({title}) => title);
}

function emitForegroundEvent() {
  const {calls} = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([, listener]) => listener('active')));
}

describe('list', () => {
  it('shows the empty state', async () => {
    await renderList();

    expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
  });

  it("groups by day in the provider's time zone, newest first", async () => {
    for (const time of ['2025-03-04T12:00Z', '2025-03-05T03:00Z', '2025-03-05T12:00Z']) {
      await seedNotification({userId: user.id, sentAt: Date.parse(time)});
    }

    await renderList();

    const texts = await screen.findAllByText(/^(\d Mar 2025|\d:00 [AP]M.*)$/);
    expect(texts.map(text => text.props.children.replace(' CST', ''))).toEqual([
      '5 Mar 2025',
      '6:00 AM',
      '4 Mar 2025',
      '9:00 PM',
      '6:00 AM',
    ]);
  });

  it('opens the request of a row', async () => {
    const request = await seedRequest({userId: user.id, reference: 'SR-70002'});
    await seedNotification({userId: user.id, requestId: request.id});
    await renderList();

    await pressButton(/Booking confirmed/);

    expect(await screen.findByRole('heading', {name: 'SR-70002'})).toBeOnTheScreen();
  });

  it('marks only the pressed row read', async () => {
    await seedNotifications(2);
    await renderList();

    await pressButton(/^Unread · Update 1/);

    await waitFor(async () => expect(await getUnreadTitles()).toEqual(['Update 2']));
  });

  it('loads the next page on "Show more"', async () => {
    await seedNotifications(31);
    await renderList();

    await pressButton('Show more');

    // The list is virtualized, so its last row is not rendered.
    await waitFor(() => expect(screen.UNSAFE_getByType(ScreenList).props.data).toHaveLength(31));
  });

  it('marks all read, beyond the first page', async () => {
    await seedNotifications(31);
    await renderList();

    await pressButton('Mark all read');

    await waitFor(async () => expect(await getUnreadTitles()).toEqual([]));
  });

  it('disables "Mark all read" offline', async () => {
    await seedNotifications(1);
    await renderList();
    await screen.findByRole('button', {name: 'Mark all read'});

    await goOffline();

    expect(screen.getByRole('button', {name: 'Mark all read'})).toBeDisabled();
  });
});

describe('permission banner', () => {
  it('requests an undetermined permission and shows a refusal', async () => {
    Object.assign(device.pushClient, {permissionStatus: 'undetermined', promptResult: 'denied'});
    await renderList();

    await pressButton('Turn on');

    expect(await screen.findByText(DENIED_MESSAGE)).toBeOnTheScreen();
  });

  it('links to the system settings when the permission is denied', async () => {
    device.pushClient.permissionStatus = 'denied';
    await renderList();

    await pressButton('Open settings');

    expect(device.pushClient.openSettings).toHaveBeenCalledTimes(1);
  });

  it('disappears when the user returns with the permission granted', async () => {
    device.pushClient.permissionStatus = 'denied';
    await renderList();
    await screen.findByText(DENIED_MESSAGE);

    device.pushClient.permissionStatus = 'granted';
    emitForegroundEvent();

    await waitFor(() => expect(screen.queryByText(DENIED_MESSAGE)).not.toBeOnTheScreen());
  });
});

describe('permission sheet after a booking', () => {
  async function renderNewBooking(permissionStatus: string) {
    device.pushClient.permissionStatus = permissionStatus;
    const {id: requestId} = await seedRequest({userId: user.id});
    await renderApp(user, {name: 'RequestDetail', params: {requestId, isJustBooked: true}});
  }

  it.each([
    ['Turn on notifications', 1],
    ['Not now', 0],
  ])('closes on %j after %i system prompts', async (buttonName, expectedPromptCount) => {
    await renderNewBooking('undetermined');

    await pressButton(buttonName);

    await waitFor(() => expect(screen.queryByText('Stay up to date')).not.toBeOnTheScreen());
    expect(device.pushClient.requestPermission).toHaveBeenCalledTimes(expectedPromptCount);
  });

  it.each(['granted', 'denied'])('stays closed when the permission is %s', async status => {
    const getPermissionStatus = jest.spyOn(device.pushClient, 'getPermissionStatus');

    await renderNewBooking(status);

    await waitFor(() => expect(getPermissionStatus).toHaveBeenCalled());
    await screen.findByRole('listitem');
    expect(screen.queryByText('Stay up to date')).not.toBeOnTheScreen();
  });
});
