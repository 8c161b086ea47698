import {environment} from '../../../src/config/environment';
import {getFirebaseSettings} from '../../../src/config/firebaseSettings';

beforeEach(() => {
  Object.assign(environment, {
    FIREBASE_API_KEY: 'api-key',
    FIREBASE_PROJECT_ID: 'project-id',
    FIREBASE_APP_ID: 'app-id',
    FIREBASE_FUNCTIONS_REGION: 'asia-south1',
  });
});

it('maps the environment to Firebase settings', () => {
  expect(getFirebaseSettings()).toEqual({
    options: {apiKey: 'api-key', projectId: 'project-id', appId: 'app-id'},
    functionsRegion: 'asia-south1',
  });
});

describe.each([undefined, ''])('with the value %p', value => {
  it.each(['FIREBASE_API_KEY', 'FIREBASE_PROJECT_ID', 'FIREBASE_APP_ID'])(
    'throws an error that names %s',
    name => {
      environment[name] = value;

      expect(getFirebaseSettings).toThrow(`${name} is not set`);
    },
  );

  it('defaults FIREBASE_FUNCTIONS_REGION to us-central1', () => {
    environment.FIREBASE_FUNCTIONS_REGION = value;

    expect(getFirebaseSettings().functionsRegion).toBe('us-central1');
  });
});
