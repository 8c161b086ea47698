import type {ServiceRequest} from '@permea/domain';
import {screen} from '@testing-library/react-native';
import {createTestUser, seedRequest} from '../../helpers/seed';
import {renderApp} from '../helpers';

/** Seeds a request for a new user, opens Request detail and waits for its timeline. */
export async function renderRequest(fields: Partial<ServiceRequest> = {}, params = {}) {
  const user = await createTestUser();
  const request = await seedRequest({userId: user.id, ...fields});
  await renderApp(user, {name: 'RequestDetail', params: {requestId: request.id, ...params}});
  await screen.findByText('Booked by you');
  return request;
}
