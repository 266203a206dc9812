import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { answerQuestion } from '../../src/services/assistant/answerQuestion.js';
import { createHartleys } from './family.js';
import { PHRASINGS } from './phrasings.js';

/** Returns a function that answers one question from Emma, with no memory of the ones before. */
async function createAsker() {
  const { app, emma, familyPath } = await createHartleys();
  const [conversation] = (await emma.get(`${familyPath}/conversations`)).body.items;
  return (text) => {
    app.database.run('DELETE FROM assistant_states');
    return answerQuestion(app.context, emma.userId, conversation.id, text).text;
  };
}

describe('Wren', () => {
  it.each(PHRASINGS)('%s', async (_behaviour, expectedPattern, phrasings) => {
    const getReply = await createAsker();

    const replies = phrasings.map((phrasing) => ({ phrasing, reply: getReply(phrasing) }));

    expect(replies.filter(({ reply }) => !expectedPattern.test(reply))).toEqual([]);
  });

  it('replies in whole sentences to any mix of the words that it knows', async () => {
    const getReply = await createAsker();
    const words = [
      ...new Set(PHRASINGS.flatMap(([, , phrasings]) => phrasings.flatMap((phrasing) => phrasing.split(' ')))),
    ];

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
