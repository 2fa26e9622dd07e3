import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';

import { en } from '@/locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React writes text as text, so escaping here would show entities.
  interpolation: { escapeValue: false },
});
void i18n.init();

/** The device's own conventions, which decide how numbers are written and read. */
export const deviceLocale = getLocales()[0];
