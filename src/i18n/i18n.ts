import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import {getLanguage, useSettingsStore} from '../store/settingsStore';
import {en} from './locales/en';
import {hi} from './locales/hi';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: {en: {translation: en}, hi: {translation: hi}},
  lng: getLanguage(),
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: {escapeValue: false},
});

useSettingsStore.subscribe(() => i18n.changeLanguage(getLanguage()));
