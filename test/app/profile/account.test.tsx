import {screen} from '@testing-library/react-native';
import {createTestUser, getUser, seedAsset, seedGiftCard, seedRequest} from '../../helpers/seed';
import {
  disconnectNetwork,
  failNextCall,
  fillField,
  findSignInButton,
  interceptNextCall,
  pressButton,
  renderApp,
} from '../helpers';

const PENDING_TITLE = 'Your account is due to be deleted';

let user;

beforeEach(async () => {
  user = await createTestUser();
});

describe('Sign out', () => {
  async function signOutWithUnsyncedEdit() {
    const asset = await seedAsset({userId: user.id});
    await renderApp(user, {name: 'AssetEdit', params: {assetId: asset.id}});
    await fillField('Model', 'PureFlow 700');
    await disconnectNetwork();
    await pressButton('Save asset');
    await pressButton('Profile');
    await pressButton('Sign out');
  }

  it('returns to Sign in', async () => {
    await renderApp(user, {name: 'Profile'});

    await pressButton('Sign out');

    expect(await findSignInButton()).toBeOnTheScreen();
  });

  it('warns about an unsynced asset edit', async () => {
    await signOutWithUnsyncedEdit();

    expect(await screen.findByText(/^1 change to your assets has not synced/)).toBeOnTheScreen();
  });

  it('proceeds offline when the warning is confirmed', async () => {
    await signOutWithUnsyncedEdit();

    await pressButton('Sign out anyway');

    expect(await findSignInButton()).toBeOnTheScreen();
  });
});

describe('Request account deletion', () => {
  beforeEach(async () => {
    await renderApp(user, {name: 'Profile'});
    await pressButton('Request account deletion');
  });

  it('names the open requests', async () => {
    await seedRequest({userId: user.id, reference: 'SR-24117'});

    expect(await screen.findByText(/^You have 1 open request: SR-24117\./)).toBeOnTheScreen();
  });

  it('names the gift card balance', async () => {
    await seedGiftCard({userId: user.id, balance: 35});

    expect(
      await screen.findByText('You will lose your gift card balance of $35.00.'),
    ).toBeOnTheScreen();
  });

  it('sets deletionRequestedAt and signs out', async () => {
    await pressButton('Request deletion');

    await findSignInButton();
    expect(await getUser(user.id)).toMatchObject({deletionRequestedAt: expect.any(Number)});
  });

  it('shows progress, not the pending screen, until the response arrives', async () => {
    let pendingTitle;
    interceptNextCall('requestAccountDeletion', async forwardRequest => {
      const response = await forwardRequest();
      await screen.findByText('Signing out…');
      pendingTitle = screen.queryByText(PENDING_TITLE);
      return response;
    });

    await pressButton('Request deletion');

    await screen.findByText('Deletion requested. You are signed out.');
    expect(pendingTitle).toBeNull();
  });

  it('signs out when the response is lost', async () => {
    interceptNextCall('requestAccountDeletion', async forwardRequest => {
      await forwardRequest();
      await screen.findByText('Signing out…');
      throw new TypeError('Network request failed');
    });

    await pressButton('Request deletion');

    expect(await findSignInButton()).toBeOnTheScreen();
  });

  it('succeeds on Retry after a server error', async () => {
    failNextCall('requestAccountDeletion');
    await pressButton('Request deletion');
    await screen.findByText('Something went wrong on our side.');

    await pressButton('Retry');

    expect(await findSignInButton()).toBeOnTheScreen();
  });

  it('is disabled offline, with the reason', async () => {
    await disconnectNetwork();

    expect(screen.getByRole('button', {name: 'Request deletion'})).toBeDisabled();
    expect(screen.getByText('Connect to the internet to request deletion.')).toBeOnTheScreen();
  });
});

describe('a pending deletion', () => {
  beforeEach(async () => {
    user = await createTestUser({deletionRequestedAt: Date.parse('2026-03-04T18:00:00Z')});
    await renderApp(user);
    await screen.findByText(PENDING_TITLE);
  });

  it('shows the date of the request', () => {
    expect(screen.getByText(/^You asked us on 4 March 2026/)).toBeOnTheScreen();
  });

  it('opens Home once it is withdrawn', async () => {
    await pressButton('Withdraw request');

    await screen.findByText(/^Welcome back/);
    expect(await screen.findByText('Hello, Asha')).toBeOnTheScreen();
  });

  it('offers sign-out', async () => {
    await pressButton('Sign out');

    expect(await findSignInButton()).toBeOnTheScreen();
  });
});
