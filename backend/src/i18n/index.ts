import { createInstance, type TFunction } from 'i18next';
import { english } from './en/index.js';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export const DEFAULT_LOCALE = 'en';

export type Translator = TFunction;

const i18n = createInstance();
await i18n.init({
  fallbackLng: DEFAULT_LOCALE,
  resources: { en: { translation: english } },
  // Pages and mail escape the translated text when they render it.
  interpolation: { escapeValue: false },
});

/** `locale` is a BCP 47 tag. A tag without a catalogue gets the one of `DEFAULT_LOCALE`. */
export function getTranslator(locale: string): Translator {
  return i18n.getFixedT(locale);
}
