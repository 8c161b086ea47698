import {screen, waitFor} from '@testing-library/react-native';
import {Linking, StatusBar} from 'react-native';
import {adminAuth} from '../../helpers/admin';
import {getAuthEmailTypes} from '../../helpers/authEmails';
import {createAuthUser, createTestUser} from '../../helpers/seed';
import {
  disconnectNetwork,
  expireSession,
  fillField,
  pressButton,
  renderApp,
  reportNetworkConnected,
} from '../helpers';

let user;

beforeEach(async () => {
  user = await createTestUser();
  await renderApp();
});

async function submitCredentials(buttonName, {email, password}) {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton(buttonName);
}

describe('Sign in', () => {
  const signIn = credentials => submitCredentials('Sign in', credentials);
  const getStatusBarStyle = () => screen.UNSAFE_getAllByType(StatusBar).at(-1).props.barStyle;

  it('opens Home for an address typed with capitals and spaces', async () => {
    await signIn({...user, email: ` ${user.email.toUpperCase()} `});

    expect(await screen.findByText('Hello, Asha')).toBeOnTheScreen();
  });

  it('opens profile setup for an account without a profile', async () => {
    await signIn(await createAuthUser());

    expect(await screen.findByText('Set up your profile')).toBeOnTheScreen();
  });

  it.each([
    [{password: 'incorrect-password'}, 'Wrong e-mail or password.'],
    [{password: ''}, 'This is required.'],
    [{email: 'asha@example'}, 'Enter an e-mail address like name@example.com.'],
  ])('rejects %j with %j', async (fields, expectedError) => {
    await signIn({...user, ...fields});

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  });

  it('reports a disabled account', async () => {
    await adminAuth.updateUser(user.id, {disabled: true});

    await signIn(user);

    expect(await screen.findByText(/^This account has been disabled/)).toBeOnTheScreen();
  });

  it('shows the offline error', async () => {
    await disconnectNetwork();

    await signIn(user);

    expect(await screen.findByText(/^You are offline/)).toBeOnTheScreen();
  });

  it('succeeds on Retry after a reconnect', async () => {
    await disconnectNetwork();
    await signIn(user);
    reportNetworkConnected();

    await pressButton('Retry');

    expect(await screen.findByText('Hello, Asha')).toBeOnTheScreen();
  });

  it('states that the session expired', async () => {
    await signIn(user);
    await screen.findByText('Add your first asset to book a service');

    await expireSession(user);

    expect(await screen.findByText(/^Your session has expired/)).toBeOnTheScreen();
  });

  it('reveals the password', async () => {
    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  it('switches to Hindi', async () => {
    await pressButton('हिन्दी');

    expect(await screen.findByRole('button', {name: 'साइन इन करें'})).toBeOnTheScreen();
  });

  it('has light status bar content while it is focused', async () => {
    await screen.findByLabelText('E-mail');

    expect(getStatusBarStyle()).toBe('light-content');
  });

  it('restores dark status bar content when it loses focus', async () => {
    await pressButton('Create an account');

    expect(getStatusBarStyle()).toBe('dark-content');
  });
});

describe('Sign up', () => {
  const signUp = credentials => submitCredentials('Create account', credentials);

  beforeEach(() => pressButton('Create an account'));

  it('sends a verification e-mail', async () => {
    const email = `new-${user.email}`;

    await signUp({email, password: '12345678'});

    await waitFor(async () => expect(await getAuthEmailTypes(email)).toEqual(['VERIFY_EMAIL']));
  });

  it('reports an address that has an account', async () => {
    await signUp(user);

    expect(
      await screen.findByText('This e-mail address already has an account.'),
    ).toBeOnTheScreen();
  });

  it('rejects a password of 7 characters', async () => {
    await signUp({email: `new-${user.email}`, password: '1234567'});

    expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
  });

  it("opens the provider's terms", async () => {
    jest.mocked(Linking.openURL).mockResolvedValueOnce(undefined);

    await pressButton('Terms of service');

    expect(Linking.openURL).toHaveBeenLastCalledWith('https://example.com/terms');
  });
});

describe('Password reset', () => {
  async function requestResetLink(email) {
    await fillField('E-mail', email);
    await pressButton('Forgot password?');
    await pressButton('Send reset link');
  }

  it('sends a link to the address typed on Sign in', async () => {
    await requestResetLink(user.email);

    await screen.findByText('Reset link sent');
    expect(await getAuthEmailTypes(user.email)).toEqual(['PASSWORD_RESET']);
  });

  it('shows the same confirmation for an unknown address', async () => {
    await requestResetLink(`r&d-${user.email}`);

    expect(
      await screen.findByText(`If r&d-${user.email} has an account`, {exact: false}),
    ).toBeOnTheScreen();
  });
});
