import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { splitClauses } from '../../src/services/assistant/language/clauses.js';
import { createHartleys, createReplyGetter } from './family.js';
import { BEHAVIOUR_PHRASINGS } from './phrasings/behaviours.js';
import { NON_ANSWER } from './phrasings/index.js';

const PHRASINGS = BEHAVIOUR_PHRASINGS.flatMap(([, , phrasings]) => phrasings);
const RUN_OPTIONS = { numRuns: 400 };

/** Resolves to Wren, and an arbitrary of the one-clause phrasings that it answers from the family's data. */
async function createAnswerableQuestions() {
  const getReply = await createReplyGetter(await createHartleys());
  const questions = PHRASINGS.filter(
    (phrasing) =>
      splitClauses(phrasing).length === 1 &&
      !NON_ANSWER.test(getReply(phrasing)) &&
      !getReply(phrasing).startsWith('I’m Wren'),
  );
  return { getReply, questions: fc.constantFrom(...questions) };
}

function insertWord(question, word, position) {
  const words = question.replace(/[?!.]$/, '').split(' ');
  return words.toSpliced(position % (words.length + 1), 0, word).join(' ');
}

describe('Wren, for any question that it answers', () => {
  it.each([
    ['an unknown word', ['giraffe', 'plumber', 'secretly', 'cheapest', 'borrowed', 'Zorblat']],
    ['a negation', ['not', 'never', 'without', 'except']],
    ['another kind of question', ['why', 'how much', 'how often']],
    ['a comparison or another time', ['before', 'oldest', 'ago', 'previously']],
  ])('gives another reply once %s is inserted', async (_kind, words) => {
    const { getReply, questions } = await createAnswerableQuestions();

    fc.assert(
      fc.property(questions, fc.constantFrom(...words), fc.nat(), (question, word, position) => {
        expect(getReply(insertWord(question, word, position))).not.toBe(getReply(question));
      }),
      RUN_OPTIONS,
    );
  });

  it('does not answer once an unanswerable question follows', async () => {
    const { getReply, questions } = await createAnswerableQuestions();
    const secondQuestions = fc.constantFrom('and who is paying', 'Is it raining?', 'and why', 'What does it cost?');

    fc.assert(
      fc.property(questions, secondQuestions, (question, secondQuestion) => {
        expect(getReply(`${question}? ${secondQuestion}`)).toMatch(NON_ANSWER);
      }),
      RUN_OPTIONS,
    );
  });

  it('gives the same reply regardless of letter case, emoji and polite phrases', async () => {
    const { getReply, questions } = await createAnswerableQuestions();
    const openings = fc.constantFrom('', 'Hi Wren! ', 'Good morning, ', 'ok so ', '🎂 ');
    const endings = fc.constantFrom('', ' please', ', thanks', ' 🙏', '?? xx');

    fc.assert(
      fc.property(questions, openings, endings, fc.boolean(), (question, opening, ending, isUpperCase) => {
        const text = `${opening}${question}${ending}`;
        expect(getReply(isUpperCase ? text.toUpperCase() : text).toLowerCase()).toBe(getReply(question).toLowerCase());
      }),
      RUN_OPTIONS,
    );
  });
});

describe('Wren', () => {
  it('replies in complete sentences to any sequence of lexicon words', async () => {
    const getReply = await createReplyGetter(await createHartleys());
    const words = [...new Set(PHRASINGS.flatMap((phrasing) => phrasing.split(' ')))];

    fc.assert(
      fc.property(
        fc.array(fc.oneof(fc.constantFrom(...words), fc.string({ unit: 'grapheme', maxLength: 2 })), { maxLength: 9 }),
        (parts) => {
          expect(getReply(parts.join(' '))).not.toMatch(/^$|undefined|NaN|\bnull\b/);
        },
      ),
      { numRuns: 1000 },
    );
  });
});
