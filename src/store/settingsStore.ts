import {languageSchema, type Language} from '@permea/domain';
import * as z from 'zod';
import {deviceStorage} from '../services/storage';
import {createPersistedStore} from './createPersistedStore';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export const useSettingsStore = createPersistedStore({
  name: 'settings',
  storage: deviceStorage,
  // A null `language` follows the device.
  schema: z.object({appearance: z.enum(APPEARANCES), language: languageSchema.nullable()}),
  initialState: {appearance: 'system', language: null},
});

const [deviceLanguageCode] = new Intl.DateTimeFormat().resolvedOptions().locale.split('-');
const deviceLanguage = languageSchema.catch('en').parse(deviceLanguageCode);

export function getLanguage(): Language {
  return useSettingsStore.getState().language ?? deviceLanguage;
}

export function useLanguage(): Language {
  return useSettingsStore(getLanguage);
}

export function selectLanguage(language: Language): void {
  useSettingsStore.setState({language});
}

export function selectAppearance(appearance: Appearance): void {
  useSettingsStore.setState({appearance});
}
