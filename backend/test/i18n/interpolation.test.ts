import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getTranslator } from '../../src/i18n/index.js';

const t = getTranslator('en');
const SYNTAX = [
  '{{title}}',
  '{{name}}',
  '{{- name}}',
  '{{',
  '}}',
  '$t(mail.unsubscribe)',
  '$t(',
  ')',
  '$&',
  '<b>',
  'a',
];
const userText = fc.array(fc.constantFrom(...SYNTAX), { maxLength: 5 }).map((parts) => parts.join(''));

describe('interpolation', () => {
  it('inserts values that contain i18next syntax unchanged', () => {
    fc.assert(
      fc.property(userText, userText, (name, title) => {
        expect(t('wren.plans.guest.yes', { name, title })).toBe(`${name} is going to ${title}.`);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  it('inserts such values unchanged with returnObjects', () => {
    fc.assert(
      fc.property(userText, (name) => {
        expect(t('cards.phrases.petGreeting', { name, returnObjects: true })[0]).toBe(`Happy birthday, ${name}!`);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('getTranslator', () => {
  it.each(['de', 'en-US', 'zh-Hant-TW', 'cimode', 'constructor'])('resolves the locale %j to English', (locale) => {
    expect(getTranslator(locale)('wren.dates.inDays', { count: 2 })).toBe('in 2 days');
  });
});
