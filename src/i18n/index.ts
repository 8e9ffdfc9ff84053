import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import en from './en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();

// A string takes at most one name from the home, as its last placeholder. i18next fills them in
// left to right, and would look for a later placeholder inside the name.
void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** For code outside components, which use `useTranslation`. */
export const { t } = i18n;

const MOST_NAMES = 5;

export function listNames(names: string[]): string {
  const listed = names.slice(0, MOST_NAMES).join(', ');
  const count = names.length - MOST_NAMES;
  return count > 0 ? `${listed} ${t('common.andMore', { count })}` : listed;
}
