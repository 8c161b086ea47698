import {screen, waitFor} from '@testing-library/react-native';
import {createTestUser, seedRequest} from '../../helpers/seed';
import {device, pressButton, renderApp, returnToForeground} from '../helpers';

const DENIED_MESSAGE = 'Notifications are off, so you may miss a visit.';

let user;

beforeEach(async () => {
  user = await createTestUser();
});

describe('permission banner', () => {
  it('requests an undetermined permission and shows a refusal', async () => {
    Object.assign(device.pushClient, {permissionStatus: 'undetermined', promptResult: 'denied'});
    await renderApp(user, {name: 'NotificationList'});

    await pressButton('Turn on');

    expect(await screen.findByText(DENIED_MESSAGE)).toBeOnTheScreen();
  });

  it('links to the system settings when the permission is denied', async () => {
    device.pushClient.permissionStatus = 'denied';
    await renderApp(user, {name: 'NotificationList'});

    await pressButton('Open settings');

    expect(device.pushClient.openSettings).toHaveBeenCalledTimes(1);
  });

  it('disappears when the user returns with the permission granted', async () => {
    device.pushClient.permissionStatus = 'denied';
    await renderApp(user, {name: 'NotificationList'});
    await screen.findByText(DENIED_MESSAGE);

    device.pushClient.permissionStatus = 'granted';
    returnToForeground();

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
