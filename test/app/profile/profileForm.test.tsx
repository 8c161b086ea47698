import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {
  createAuthUser,
  createTestUser,
  getUser,
  OTHER_ADDRESS,
  TEST_ADDRESS,
  updateDocument,
} from '../../helpers/seed';
import {
  device,
  disconnectNetwork,
  expireSession,
  fillAddress,
  fillField,
  findSignInButton,
  pressButton,
  renderApp,
  restartApp,
  signInAs,
  waitUntilStored,
} from '../helpers';

let user;

describe('Profile setup', () => {
  beforeEach(async () => {
    user = await createAuthUser();
    await renderApp(user);
  });

  async function completeSetup() {
    await fillField('Full name', ' Mei Tan ');
    await fillField('Phone', '217 555 0199');
    await fillAddress(OTHER_ADDRESS);
    await pressButton('Save and continue');
    await screen.findByText('Hello, Mei');
    return getUser(user.id);
  }

  it('creates the profile with both notification preferences on', async () => {
    expect(await completeSetup()).toMatchObject({
      email: user.email,
      fullName: 'Mei Tan',
      phone: '2175550199',
      notifyAppointments: true,
      notifyStatus: true,
      language: 'en',
    });
  });

  it('shows an error for each empty field', async () => {
    await pressButton('Save and continue');

    expect(await screen.findAllByText('This is required.')).toHaveLength(4);
    expect(screen.getByText(/^Enter 7 to 15 digits/)).toBeOnTheScreen();
  });

  it('stores the location pin', async () => {
    await pressButton('Use my location');
    await screen.findByText('39.78000, -89.65000');

    expect((await completeSetup()).address).toMatchObject({lat: 39.78, lng: -89.65});
  });

  it('stores the typed address when the location permission is denied', async () => {
    device.locationClient.getCurrentPosition.mockResolvedValue({status: 'denied'});
    await pressButton('Use my location');
    await screen.findByText('Location access is off. The address you type is enough.');

    expect((await completeSetup()).address).toEqual(OTHER_ADDRESS);
  });

  it('links to the system settings when the location permission is denied', async () => {
    device.locationClient.getCurrentPosition.mockResolvedValue({status: 'denied'});
    await pressButton('Use my location');

    await pressButton('Open settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['timeout', /^Finding your location took too long/],
    ['unavailable', /^Your location is not available/],
  ])('explains the location status %s', async (status, expectedMessage) => {
    device.locationClient.getCurrentPosition.mockResolvedValue({status});

    await pressButton('Use my location');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('shows progress while locating', async () => {
    device.locationClient.getCurrentPosition.mockReturnValue(new Promise(() => {}));

    await pressButton('Use my location');

    expect(screen.getByRole('button', {name: 'Finding your location…'})).toBeBusy();
  });

  it('restores the draft after a restart', async () => {
    await fillField('City', 'Decatur');
    await waitUntilStored('Decatur');

    await restartApp();

    expect(await screen.findByLabelText('City')).toHaveDisplayValue('Decatur');
  });

  it('offers sign-out', async () => {
    await pressButton('Sign out');

    expect(await findSignInButton()).toBeOnTheScreen();
  });
});

describe('Edit profile', () => {
  beforeEach(async () => {
    user = await createTestUser({address: {...TEST_ADDRESS, lat: 39.5, lng: -89.5}});
    await renderApp(user, {name: 'Profile'});
    await pressButton('Edit profile');
  });

  async function saveProfile() {
    await pressButton('Save profile');
    await screen.findByText('Profile saved.');
    return getUser(user.id);
  }

  async function reopenAfterRestart() {
    await restartApp();
    await pressButton('Profile');
    await pressButton('Edit profile');
  }

  it('normalizes a pasted phone number', async () => {
    await fillField('Phone', '\u202D+1\uFE0D (201) 555-0123\u202C');

    expect(await saveProfile()).toMatchObject({phone: '+12015550123'});
  });

  it('returns to Profile with the saved values', async () => {
    await fillField('City', 'Decatur');

    await saveProfile();

    expect(await screen.findByText('18 Lakeview Road, Decatur 62704')).toBeOnTheScreen();
  });

  it('keeps a field that another device changed', async () => {
    await fillField('Full name', 'Asha Menon');
    await updateDocument(`users/${user.id}`, {phone: '+12175550199'});

    expect(await saveProfile()).toMatchObject({fullName: 'Asha Menon', phone: '+12175550199'});
  });

  it('removes the pin', async () => {
    await pressButton('Remove pin');

    expect((await saveProfile()).address).toEqual(TEST_ADDRESS);
  });

  it('warns that the saved pin may not match a changed address', async () => {
    await fillField('Street address', '4 Mill Lane');

    expect(await screen.findByText(/^You changed the address/)).toBeOnTheScreen();
  });

  it('disables saving offline, with the reason', async () => {
    await disconnectNetwork();

    expect(screen.getByRole('button', {name: 'Save profile'})).toBeDisabled();
    expect(screen.getByText('Connect to the internet to save.')).toBeOnTheScreen();
  });

  it('asks before closing an edited form', async () => {
    await fillField('Full name', 'Asha Menon');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('reopens with the draft after the session expired', async () => {
    await fillField('Full name', 'Asha Menon');
    await expireSession(user);
    await screen.findByText(/^Your session has expired/);

    await signInAs(user);

    expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('Asha Menon');
  });

  it('saves a draft that was restored after a restart', async () => {
    await pressButton('Remove pin');
    await fillField('City', 'Decatur');
    await waitUntilStored('Decatur');

    await reopenAfterRestart();

    expect((await saveProfile()).address).toEqual({...TEST_ADDRESS, city: 'Decatur'});
  });

  it('keeps no draft after a save', async () => {
    await fillField('City', 'Decatur');
    await saveProfile();

    await reopenAfterRestart();

    expect(screen.queryByText('We kept what you typed last time.')).not.toBeOnTheScreen();
  });
});
