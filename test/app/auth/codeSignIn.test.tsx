import {screen} from '@testing-library/react-native';
import {beforeAuthStateChanged} from 'firebase/auth';
import {getAuthEmailTypes} from '../../helpers/authEmails';
import {waitForSignInCode} from '../../helpers/mailbox';
import {createTestUser} from '../../helpers/seed';
import {
  fillField,
  firebase,
  interceptNextCall,
  pressButton,
  pressTab,
  renderApp,
  spyOnErrorLog,
} from '../helpers';

const WRONG_CODE_ERROR = 'Wrong code. Check it and try again.';
const originalDateNow = Date.now;

let user;

beforeEach(async () => {
  user = await createTestUser();
  await renderApp();
  await pressTab('One-time code');
});

afterEach(() => {
  Date.now = originalDateNow;
});

async function requestCode(email) {
  await fillField('E-mail', email);
  await pressButton('Send code');
}

async function enterMailedCode(email) {
  await fillField('Code', await waitForSignInCode(email));
}

describe('requesting a code', () => {
  it('signs in to the one account whatever the case of the address', async () => {
    await requestCode(user.email.toUpperCase());

    await enterMailedCode(user.email);

    await screen.findByText('Hello, Asha');
    expect(firebase.auth.currentUser.uid).toBe(user.id);
  });

  it('reports a second request within 30 seconds', async () => {
    await requestCode(user.email);
    await pressButton('Back');

    await pressButton('Send code');

    expect(await screen.findByText(/^Too many attempts/)).toBeOnTheScreen();
  });

  it('offers Retry when the e-mail was not sent', async () => {
    const error = {status: 'UNAVAILABLE', details: {errorCode: 'mail_failed'}};
    interceptNextCall('requestCode', async () => Response.json({error}, {status: 503}));

    await requestCode(user.email);

    expect(await screen.findByText('We could not send the e-mail.')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
  });

  it('signs in on Retry when the sign-in failed after the code was consumed', async () => {
    spyOnErrorLog();
    beforeAuthStateChanged(
      firebase.auth,
      jest.fn().mockRejectedValueOnce(new Error('Injected failure')),
    );
    await requestCode(user.email);
    await enterMailedCode(user.email);

    await pressButton('Retry');

    expect(await screen.findByText('Hello, Asha')).toBeOnTheScreen();
  });
});

describe('entering a code', () => {
  beforeEach(async () => {
    await fillField('E-mail', user.email);
    await pressButton('I already have a code');
  });

  it('keeps a wrong code and shows the error', async () => {
    await fillField('Code', 'Your code is 123 456.');

    expect(await screen.findByText(WRONG_CODE_ERROR)).toBeOnTheScreen();
    expect(screen.getByLabelText('Code')).toHaveDisplayValue('123456');
  });

  it('rejects an incomplete code', async () => {
    await fillField('Code', '123');

    await pressButton('Verify');

    expect(await screen.findByText('Enter all 6 digits.')).toBeOnTheScreen();
  });

  describe('after the fifth wrong code', () => {
    beforeEach(async () => {
      for (const code of ['111111', '222222', '333333', '444444']) {
        await fillField('Code', code);
        await screen.findByText(WRONG_CODE_ERROR);
      }
      await fillField('Code', '555555');
    });

    it('asks for a new code', async () => {
      expect(await screen.findByText(/^Too many wrong codes/)).toBeOnTheScreen();
    });

    it('disables Verify', async () => {
      await screen.findByText(/^Too many wrong codes/);

      expect(await screen.findByRole('button', {name: 'Verify', busy: false})).toBeDisabled();
    });
  });

  it('shows a countdown instead of the resend button', async () => {
    expect(await screen.findByText(/^Send a new code in 0:\d\d$/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Send a new code'})).not.toBeOnTheScreen();
  });

  it('signs in with a code that is resent after the countdown', async () => {
    await screen.findByText(/^Send a new code in/);
    Date.now = () => originalDateNow() + 30_000;
    await pressButton('Send a new code');
    await screen.findByText('We sent you a new code.');

    await enterMailedCode(user.email);

    expect(await screen.findByText('Hello, Asha')).toBeOnTheScreen();
  });
});

describe('a code sign-in that removes the password', () => {
  beforeEach(async () => {
    user = await createTestUser({emailVerified: false});
    await requestCode(user.email);
    await enterMailedCode(user.email);
    await screen.findByText('Your password was removed');
  });

  it('offers a password reset', async () => {
    await pressButton('Send reset link');

    await screen.findByText(/^Link sent/);
    expect(await getAuthEmailTypes(user.email)).toEqual(['PASSWORD_RESET']);
  });

  it('continues to Home', async () => {
    await pressButton('Continue to Permea');

    expect(await screen.findByText('Hello, Asha')).toBeOnTheScreen();
  });
});
