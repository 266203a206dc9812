import 'intl-pluralrules';
import { createInstance, type i18n, type TFunction } from 'i18next';
import { getErrorCode } from '../api/errors';
import { features } from './en';

/** Merges `section` of every feature's translations into one record. */
function mergeSections(section: 'errors' | 'notificationTitles'): Record<string, string> {
  const resources: Partial<Record<typeof section, object>>[] = Object.values(features);
  return Object.assign({}, ...resources.map((resource) => resource[section]));
}

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof features };
  }
}

export function createI18n(): i18n {
  const instance = createInstance();
  const translation = {
    ...features,
    errors: mergeSections('errors'),
    notificationTitles: mergeSections('notificationTitles'),
  };
  // React Native renders interpolated values as plain text, so `escapeValue` is false.
  void instance.init({
    lng: 'en',
    resources: { en: { translation } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}

export function describeErrorCode(t: TFunction, code: string): string {
  return t(`errors.${code}`, { defaultValue: t('common.errors.UNEXPECTED') });
}

/** Returns the translated message for the code of `error`. */
export function describeError(t: TFunction, error: unknown): string {
  return describeErrorCode(t, getErrorCode(error));
}
