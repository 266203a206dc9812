import { describe, expect, it } from 'vitest';
import { createBennetts } from './families/bennetts.js';
import { createMorenos } from './families/morenos.js';
import { createPatels } from './families/patels.js';
import { createHartleys, createReplyGetter } from './family.js';
import { BEHAVIOUR_PHRASINGS } from './phrasings/behaviours.js';
import { NON_ANSWER, PHRASINGS_BY_TOPIC, UNANSWERABLE_PHRASINGS } from './phrasings/index.js';

const FAMILIES = { hartleys: createHartleys, bennetts: createBennetts, patels: createPatels, morenos: createMorenos };

function listMismatches(getReply, expectedPattern, phrasings) {
  return phrasings
    .map((phrasing) => ({ phrasing, reply: getReply(phrasing) }))
    .filter(({ reply }) => !expectedPattern.test(reply));
}

describe('Wren', () => {
  it.each(BEHAVIOUR_PHRASINGS)('%s', async (_behaviour, expectedPattern, phrasings) => {
    const getReply = await createReplyGetter(await createHartleys());

    expect(listMismatches(getReply, expectedPattern, phrasings)).toEqual([]);
  });
});

describe.each(Object.keys(FAMILIES))('Wren among the %s', (family) => {
  it.each(Object.keys(PHRASINGS_BY_TOPIC))('answers questions about %s', async (topic) => {
    const getReply = await createReplyGetter(await FAMILIES[family]());

    const mismatches = PHRASINGS_BY_TOPIC[topic][family].flatMap(([expectedPattern, ...phrasings]) =>
      // A declining reply can contain the expected name in a suggested question, so one that starts with "Sorry" never
      // matches.
      listMismatches(
        getReply,
        new RegExp(`^(?!Sorry)(?=[^]*?(?:${expectedPattern.source}))`, expectedPattern.flags),
        phrasings,
      ),
    );

    expect(mismatches).toEqual([]);
  });

  it('declines every unanswerable phrasing', async () => {
    const getReply = await createReplyGetter(await FAMILIES[family]());

    expect(listMismatches(getReply, NON_ANSWER, UNANSWERABLE_PHRASINGS[family])).toEqual([]);
  });

  it('can answer each question that it offers', async () => {
    const getReply = await createReplyGetter(await FAMILIES[family]());
    const phrasings = UNANSWERABLE_PHRASINGS[family].filter((phrasing) =>
      getReply(phrasing).endsWith('Would you like that?'),
    );

    expect(phrasings).not.toEqual([]);
    expect(
      listMismatches((phrasing) => getReply(phrasing, 'yes'), /^(?!Sorry|I can’t|I’m not sure)/, phrasings),
    ).toEqual([]);
  });
});
