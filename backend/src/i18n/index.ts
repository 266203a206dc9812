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
  // The `html` tag escapes translated text. `skipOnVariables` leaves `{{x}}` and `$t(x)` in a value uninterpreted.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

/** The BCP 47 tags that have a catalogue, `DEFAULT_LOCALE` first. */
export function listLanguages(): string[] {
  return Object.keys(i18n.store.data);
}

/** A key that `catalogue` lacks falls back to `DEFAULT_LOCALE`. */
export function addCatalogue(language: string, catalogue: object): void {
  i18n.addResourceBundle(language, 'translation', catalogue);
}

/**
 * `locale` is a BCP 47 tag. The translator is fixed to the nearest language that has a catalogue, so its
 * plural rules and number formats match its words.
 */
export function getTranslator(locale: string): Translator {
  const candidates: string[] = i18n.services.languageUtils.toResolveHierarchy(locale);
  return i18n.getFixedT(candidates.find((language) => listLanguages().includes(language)) ?? DEFAULT_LOCALE);
}
