import { parseMessage } from './parseMessage.js';

const SAMPLE_QUESTIONS = ['how am I related to my cousin?', 'hello, when is my birthday?'];

/** V8 compiles a regular expression on its first two uses, which for the whole grammar blocks for about 0.4 s. */
export function compileGrammar(): void {
  const lexicon = { people: [], plans: [], vocabulary: new Set<string>(), today: '2000-01-01', firstWeekday: 1 };
  for (const text of SAMPLE_QUESTIONS) parseMessage(text, lexicon);
}
