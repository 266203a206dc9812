import { createComment } from '../../../src/services/posts/comments.js';
import { likePost } from '../../../src/services/posts/likes.js';
import { createPost } from '../../../src/services/posts/posts.js';
import type { Demo, DemoMemberName, DemoSeed } from '../demo.js';

interface DemoPost {
  author: DemoMemberName;
  hoursAgo: number;
  text: string;
  pictures?: string[];
  viewers?: DemoMemberName[];
  isMemory?: boolean;
  likers?: DemoMemberName[];
  comments?: [DemoMemberName, string][];
}

const DAY_HOURS = 24;

/** Returns the posts in ascending order of creation time. */
function listDemoPosts({ today }: Demo): DemoPost[] {
  const getHoursSince = (years: number): number => today.since(today.subtract({ years })).days * DAY_HOURS;
  return [
    {
      author: 'walter',
      hoursAgo: getHoursSince(2),
      text: 'The road up to the cabin. Worth every hairpin.',
      pictures: ['winter-mountain-road'],
    },
    {
      author: 'emma',
      hoursAgo: getHoursSince(1),
      text: 'Noah’s first fireworks. He clapped for every one.',
      pictures: ['fireworks'],
    },
    {
      author: 'helen',
      hoursAgo: 40 * DAY_HOURS,
      text: 'Fourteen at the table, and not a crumb of pie left.',
      pictures: ['holiday-dinner-table', 'pumpkin-pie'],
      likers: ['emma', 'claire', 'tom'],
    },
    {
      author: 'tom',
      hoursAgo: 12 * DAY_HOURS,
      text: 'The house on Alder Street. Helen and I shared the attic, and Mum always knew which of us had left the window open.',
      pictures: ['white-house-in-autumn'],
      isMemory: true,
      likers: ['helen', 'emma'],
      comments: [['helen', 'It was you. It was always you.']],
    },
    {
      author: 'emma',
      hoursAgo: 6 * DAY_HOURS,
      text: 'A weekend at the coast. Lily spotted the sailboat first.',
      pictures: ['beach-coastline', 'sailboat', 'autumn-forest-path', 'mountain-lake', 'skillet-meal', 'fireworks'],
      likers: ['helen', 'walter', 'claire', 'daniel'],
      comments: [['walter', 'That’s a fine-looking sloop. She has my eye.']],
    },
    {
      author: 'claire',
      hoursAgo: 50,
      text: 'Plan for Dad’s birthday: I bring the cake, Emma gets him out of the house. Not a word!',
      viewers: ['emma', 'helen', 'daniel'],
      comments: [['emma', 'I’ll say the boat needs a new rope. That’s good for two hours.']],
    },
    {
      author: 'claire',
      hoursAgo: 28,
      text: 'Biscuit has claimed the good cushion again.',
      pictures: ['dog-dachshund-on-sofa'],
      likers: ['marcus', 'emma', 'helen'],
    },
    {
      author: 'helen',
      hoursAgo: 9,
      text: 'Found this in Mum’s sewing box. The whole family, the summer before the farm was sold.',
      pictures: ['vintage-family-reunion'],
      isMemory: true,
      likers: ['tom', 'claire', 'walter'],
      comments: [['tom', 'I’ve never seen this one. Could you bring it on Saturday?']],
    },
    {
      author: 'daniel',
      hoursAgo: 2.5,
      text: 'First picnic of the year. Noah ate three croissants and regrets nothing.',
      pictures: ['family-of-four-in-park', 'picnic-basket', 'garden-tulips'],
      likers: ['emma', 'claire', 'walter', 'helen', 'tom'],
      comments: [
        ['helen', 'Look how tall he’s getting!'],
        ['walter', 'Three? That’s my boy.'],
        ['claire', 'Save one for me next time.'],
      ],
    },
  ];
}

async function seedPost(demo: Demo, post: DemoPost): Promise<void> {
  const { context, familyId, members, uploadPhoto, runInPast } = demo;
  const { hoursAgo, text, pictures = [], viewers, isMemory = false, likers = [], comments = [] } = post;
  const author = members[post.author];
  const mediaIds = await Promise.all(pictures.map((picture) => uploadPhoto(author, picture)));
  const viewerIds = viewers?.map((name) => members[name].userId) ?? [];
  const input = { text, mediaIds, isMemory, viewerIds, audience: viewers ? 'selected' : 'all' } as const;
  const { id } = await runInPast(hoursAgo, () => createPost(context, author.userId, familyId, input));

  await runInPast(hoursAgo - 0.2, () => likers.forEach((name) => likePost(context, members[name].userId, id)));
  for (const [index, [name, comment]] of comments.entries()) {
    await runInPast(hoursAgo - 0.6 * (index + 1), () => createComment(context, members[name].userId, id, comment));
  }
}

const seedPosts: DemoSeed = async (demo) => {
  for (const post of listDemoPosts(demo)) await seedPost(demo, post);
};

export default seedPosts;
