import {DEFAULT_FUNCTIONS_REGION} from '@permea/domain';
import type {FirebaseSettings} from '../services/firebase';
import {environment} from './environment';

function getRequiredSetting(name: keyof typeof environment): string {
  const value = environment[name];
  if (!value) {
    throw new Error(`${name} is not set. Add it to .env (see .env.example) and rebuild.`);
  }
  return value;
}

export function getFirebaseSettings(): FirebaseSettings {
  return {
    options: {
      apiKey: getRequiredSetting('FIREBASE_API_KEY'),
      projectId: getRequiredSetting('FIREBASE_PROJECT_ID'),
      appId: getRequiredSetting('FIREBASE_APP_ID'),
    },
    functionsRegion: environment.FIREBASE_FUNCTIONS_REGION || DEFAULT_FUNCTIONS_REGION,
  };
}
