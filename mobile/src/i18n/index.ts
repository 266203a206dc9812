import 'intl-pluralrules';
import { createInstance, type i18n, type TFunction } from 'i18next';
import { getErrorCode } from '../api/errors';
import { features } from './en';

/** Each feature's file declares its own error codes and notification kinds. */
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
  // Values are shown as text, never as markup, so they need no escaping.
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

/** What went wrong, in the user's words. */
export function describeError(t: TFunction, error: unknown): string {
  return describeErrorCode(t, getErrorCode(error));
}
