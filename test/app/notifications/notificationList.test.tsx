import {screen, waitFor} from '@testing-library/react-native';
import {
  createTestUser,
  getSentNotifications,
  seedCopies,
  seedNotification,
  seedRequest,
} from '../../helpers/seed';
import {disconnectNetwork, getListRowCount, pressButton, renderApp} from '../helpers';

let user;

beforeEach(async () => {
  user = await createTestUser();
});

const renderList = () => renderApp(user, {name: 'NotificationList'});

/** "Update 1" is the newest. */
async function seedNotifications(notificationCount: number) {
  const {id, sentAt} = await seedNotification({userId: user.id, title: 'Update 1'});
  await seedCopies(`notifications/${id}`, notificationCount - 1, index => ({
    title: `Update ${index + 2}`,
    sentAt: new Date(sentAt - index - 1),
  }));
}

async function getUnreadTitles() {
  const notifications = await getSentNotifications(user.id);
  return notifications.filter(({read}) => !read).map(({title}) => title);
}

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

  await waitFor(() => expect(getListRowCount()).toBe(31));
});

it('marks all read, beyond the first page', async () => {
  await seedNotifications(31);
  await renderList();

  await pressButton('Mark all read');

  await waitFor(async () => expect(await getUnreadTitles()).toEqual([]));
});

it('disables "Mark all read" offline', async () => {
  await seedNotification({userId: user.id});
  await renderList();
  await screen.findByRole('button', {name: 'Mark all read'});

  await disconnectNetwork();

  expect(screen.getByRole('button', {name: 'Mark all read'})).toBeDisabled();
});
