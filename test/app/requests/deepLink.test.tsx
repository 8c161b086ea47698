import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {createTestUser, seedRequest} from '../../helpers/seed';
import {expireSession, renderApp, signInAs} from '../helpers';

describe('a launch from a permea://requests/<id> link', () => {
  let user;

  beforeEach(async () => {
    user = await createTestUser();
    const {id} = await seedRequest({userId: user.id, reference: 'SR-24117'});
    jest.mocked(Linking.getInitialURL).mockResolvedValue(`permea://requests/${id}`);
    await renderApp(user);
  });

  afterEach(() => {
    jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  });

  it('opens the request', async () => {
    expect(await screen.findByRole('heading', {name: 'SR-24117'})).toBeOnTheScreen();
  });

  it('opens Home for the next account', async () => {
    await screen.findByRole('heading', {name: 'SR-24117'});
    await expireSession(user);

    await signInAs(await createTestUser({fullName: 'Sam Carter'}));

    expect(await screen.findByText('Hello, Sam')).toBeOnTheScreen();
  });
});
