import { createJournal } from '../../../src/services/journals/journals.js';
import type { DemoSeed } from '../demo.js';

const seedJournals: DemoSeed = async ({ context, familyId, members, profileIds, uploadPhoto, runInPast }) => {
  const { emma, helen, daniel, claire } = members;
  const journals = [
    {
      owner: emma,
      daysAgo: 20,
      title: 'For Lily and Noah, one day',
      visibility: 'descendants',
      template: 'blank',
      bodyHtml:
        '<p>There are things I mean to tell you that never fit between supper and bath time, so I am keeping them here.</p>',
    },
    {
      owner: daniel,
      daysAgo: 12,
      title: 'Three days on the coast road',
      visibility: 'shared',
      template: 'travelLog',
      bodyHtml: `<p>Two adults, two children and one map, which Noah held upside down.</p>
        <img data-media-id="${await uploadPhoto(daniel, 'beach-coastline')}">
        <h2>Day one</h2><p>We meant to reach the lighthouse by noon. We reached the <em>first</em> beach by noon, and stayed.</p>
        <h2>The moment to remember</h2><blockquote><p>Is the sea on all night?</p></blockquote>`,
    },
    {
      owner: helen,
      daysAgo: 6,
      title: 'Rose’s pumpkin pie',
      visibility: 'shared',
      template: 'recipe',
      bodyHtml: `<p>Mum never wrote this down, so one autumn I stood behind her with the scales.</p>
        <img data-media-id="${await uploadPhoto(helen, 'pumpkin-pie')}">
        <h2>Ingredients</h2>
        <ul><li>450 g roasted pumpkin</li><li>2 eggs and a cup of cream</li><li>Maple syrup, ginger and cinnamon</li><li>One pastry case</li></ul>
        <h2>Method</h2>
        <ol><li>Bake the case until it is the colour of straw.</li><li>Beat the rest together and pour it in.</li><li>Give it 45 minutes at 180 °C. It should <strong>still wobble</strong>.</li></ol>
        <h2>The secret</h2><blockquote><p>A pinch of black pepper, and don’t tell your father.</p></blockquote>`,
    },
  ] as const;

  for (const { owner, daysAgo, ...journal } of journals) {
    await runInPast(daysAgo * 24, () => createJournal(context, owner.userId, familyId, journal));
  }

  // `readerIds` leaves Noah out, so Helen has a request to decide.
  await runInPast(4 * 24, () =>
    createJournal(context, helen.userId, familyId, {
      title: 'What my mother told me',
      visibility: 'descendants',
      readerIds: [emma.personId, claire.personId, profileIds.lily],
      bodyHtml: '<p>She said these were for <strong><em>much</em> later</strong>, and so I have kept them.</p>',
    }),
  );
};

export default seedJournals;
