import {screen, waitFor} from '@testing-library/react-native';
import {waitForPendingWrites} from 'firebase/firestore';
import {Linking} from 'react-native';
import {adminAuth} from '../../helpers/admin';
import {getAuthEmailTypes} from '../../helpers/authEmails';
import {createTestUser, getUser, seedGiftCard, updateDocument} from '../../helpers/seed';
import {
  disconnectNetwork,
  firebase,
  pressButton,
  pressRadio,
  pressSwitch,
  renderApp,
  reportNetworkConnected,
  returnToForeground,
} from '../helpers';

let user;

async function renderProfile(userFields?) {
  user = await createTestUser(userFields);
  await renderApp(user, {name: 'Profile'});
  await screen.findByText(user.email);
}

function waitForStoredUser(expectedFields) {
  return waitFor(async () => expect(await getUser(user.id)).toMatchObject(expectedFields));
}

describe('Profile', () => {
  beforeEach(() => renderProfile());

  it.each(['Bills', 'Gift cards'])('opens %s', async title => {
    await pressButton(title);

    expect(await screen.findByRole('heading', {name: title})).toBeOnTheScreen();
  });

  it('shows the total gift card balance', async () => {
    await seedGiftCard({userId: user.id, balance: 20});
    await seedGiftCard({userId: user.id, balance: 15});

    expect(await screen.findByText('$35.00')).toBeOnTheScreen();
  });

  it.each([
    ['Appointment reminders', {notifyAppointments: false, notifyStatus: true}],
    ['Status updates', {notifyAppointments: true, notifyStatus: false}],
  ])('turns off %s', async (label, expectedFields) => {
    await pressSwitch(label);

    await waitForStoredUser(expectedFields);
  });

  it('disables the notification switches offline, with the reason', async () => {
    await disconnectNetwork();

    expect(screen.getAllByRole('switch', {disabled: true})).toHaveLength(2);
    expect(screen.getByText('Connect to the internet to change notifications.')).toBeOnTheScreen();
  });

  it('applies the dark appearance', async () => {
    await pressButton(/Appearance/);

    await pressRadio('Dark');

    expect(screen.getByText('Asha Rao')).toHaveStyle({color: '#E8EDF5'});
  });

  it("opens the provider's privacy policy", async () => {
    jest.mocked(Linking.openURL).mockResolvedValueOnce(undefined);

    await pressButton('Privacy policy');

    expect(Linking.openURL).toHaveBeenLastCalledWith('https://example.com/privacy');
  });
});

describe('an unverified e-mail address', () => {
  beforeEach(() => renderProfile({emailVerified: false}));

  it('can be sent the link again', async () => {
    await pressButton('Resend');

    await screen.findByText(`We sent a link to ${user.email}.`);
    expect(await getAuthEmailTypes(user.email)).toEqual(['VERIFY_EMAIL']);
  });

  it('has no banner when the user returns after verifying it', async () => {
    const banner = screen.getByText('Verify your e-mail');
    await adminAuth.updateUser(user.id, {emailVerified: true});

    returnToForeground();

    await waitFor(() => expect(banner).not.toBeOnTheScreen());
  });
});

describe('language', () => {
  beforeEach(() => renderProfile());

  async function selectHindi() {
    await pressButton(/Language/);
    await pressRadio('हिन्दी');
  }

  async function selectHindiOnOtherDevice() {
    await updateDocument(`users/${user.id}`, {language: 'hi', fullName: 'Asha Menon'});
    await screen.findByText('Asha Menon');
  }

  it('shows the app in Hindi', async () => {
    await selectHindi();

    expect(await screen.findByRole('heading', {name: 'प्रोफ़ाइल'})).toBeOnTheScreen();
  });

  it('is stored in the profile', async () => {
    await selectHindi();

    await waitForStoredUser({language: 'hi'});
  });

  it('is stored on reconnect after an offline change', async () => {
    await disconnectNetwork();
    await selectHindi();

    reportNetworkConnected();

    await waitForStoredUser({language: 'hi'});
  });

  it("is not written in response to another device's write", async () => {
    await selectHindiOnOtherDevice();

    await waitForPendingWrites(firebase.firestore);

    expect(await getUser(user.id)).toMatchObject({language: 'hi'});
  });

  it('is written again when this device returns to the foreground', async () => {
    await selectHindiOnOtherDevice();

    returnToForeground();

    await waitForStoredUser({language: 'en'});
  });
});
