import { describe, expect, it } from 'vitest';
import { extractAssistantQuestion, splitAssistantMention } from '../../src/shared/assistantMention.js';

describe('extractAssistantQuestion', () => {
  it.each([
    ['@Wren who is next?', 'who is next?'],
    [' @ wren: help', 'help'],
    ['Hey @Wren who is next?', 'who is next?'],
    ['Good morning, @Wren, help', 'help'],
    ['Wren, who is next?', 'who is next?'],
    ['hi wren: help', 'help'],
    ['@Wren', ''],
  ])('returns the question of %j', (text, expected) => {
    expect(extractAssistantQuestion(text)).toBe(expected);
  });

  it.each(['@Wrenna hello', '@Wrené hello', 'Ask @Wren', 'Wren is coming too', 'Lauren, hello', 'They @Wren'])(
    'returns undefined for %j',
    (text) => expect(extractAssistantQuestion(text)).toBeUndefined(),
  );
});

describe('splitAssistantMention', () => {
  it('returns the greeting, the mention and the rest as typed', () => {
    expect(splitAssistantMention('Hey @Wren, help')).toEqual({ before: 'Hey ', mention: '@Wren', after: ', help' });
  });
});
