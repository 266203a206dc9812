import type { Theme } from '../../../src/schemas/stories.js';
import { createAnswer } from '../../../src/services/stories/answers.js';
import { selectWeeklyPrompt } from '../../../src/services/stories/prompts/index.js';
import { createPromptRequest } from '../../../src/services/stories/questions.js';
import { reviewChapter, startReview } from '../../../src/services/stories/reviews.js';
import type { DevUser } from '../../users.js';
import type { DemoMemberName, DemoSeed } from '../demo.js';

type DemoAnswer = [author: DemoMemberName, promptId: string, text: string, pictureName?: string];

const ROSE_ANSWERS: DemoAnswer[] = [
  [
    'helen',
    'childhood-home',
    'Mum was born in the white house on Mill Road, the fourth of six. She said you could tell the season by which bed she was sharing.',
    'white-house-in-autumn',
  ],
  [
    'tom',
    'childhood-mischief',
    'At fourteen she swam across the lake for a dare, then walked the five miles home because she had left her shoes on the other side.',
  ],
  [
    'helen',
    'school-subject',
    'Arithmetic. She did the grocer’s sums upside down across the counter, and told him when he was wrong.',
  ],
  [
    'helen',
    'work-day',
    'She lit the schoolroom stove at seven, taught eight grades in one room, and marked copybooks while the bread rose.',
  ],
  ['walter', 'love-meeting', 'Arthur came to mend the school roof and made the job last from April to September.'],
  [
    'emma',
    'parenting-supper',
    'Sunday bread, still warm, with more butter than Mum allowed. Gran cut it towards herself and never once looked at the knife.',
    'skillet-meal',
  ],
];

const HELEN_ANSWERS: DemoAnswer[] = [
  [
    'helen',
    'childhood-kitchen',
    'Yeast, wet wool and coffee. Our mittens dried on the oven door, so every loaf tasted faintly of winter.',
  ],
  [
    'helen',
    'childhood-summer',
    'We left after breakfast with a jam sandwich each, and came home when the loons started.',
    'mountain-lake',
  ],
  [
    'helen',
    'school-walk',
    'It was two miles along the river, and my brother made it three. We were late so often that Miss Avery saved us the seats by the door.',
    'vintage-family-reunion',
  ],
  ['tom', 'school-walk', 'She was the one who stopped for frogs.'],
  [
    'helen',
    'work-first-job',
    'Shelving books on Saturdays, for a dollar an hour. I was slow, because I read the first page of every one.',
  ],
  [
    'helen',
    'love-meeting',
    'Walter returned the same railway atlas late three times before I understood that he owned a copy.',
  ],
  [
    'claire',
    'parenting-bedtime',
    'Mum did all the voices, and always stopped one page before the end of the chapter, so that we would learn to read.',
  ],
];

const OWN_ANSWERS: DemoAnswer[] = [
  [
    'emma',
    'childhood-first-memory',
    'Sitting on Dad’s shoulders on the platform, holding his ears, while the night train came in.',
  ],
  ['emma', 'childhood-hideout', 'Under the returns desk at the library. Mum knew, and passed down biscuits.'],
  ['emma', 'school-teacher', 'Mr Okafor, who let me bandage the whole class for a science project.'],
  ['emma', 'love-first-date', 'Daniel took me canoeing without mentioning that he had never been in a canoe.'],
  [
    'walter',
    'work-tools',
    'My father’s pocket watch. The company issued us better ones, but his was the one I believed.',
  ],
  [
    'walter',
    'childhood-kitchen',
    'Coal smoke and frying onions, at any hour, because somebody was always just coming off a shift.',
  ],
];

/** `promptId` depends on the current date, so these texts suit any prompt. */
function listWeeklyAnswers(promptId: string): DemoAnswer[] {
  return [
    ['tom', promptId, 'This one takes a pot of tea to tell properly. Helen has her own version, and hers is wrong.'],
    ['claire', promptId, 'I went through the old albums looking for the answer, and lost a whole evening.'],
    ['daniel', promptId, 'I have changed my mind three times already. Ask me again at Sunday lunch.'],
  ];
}

const seedStories: DemoSeed = async ({ context, familyId, members, profileIds, uploadPhoto, runInPast }) => {
  const { emma, helen, claire } = members;

  async function addAnswers(answers: DemoAnswer[], daysAgo: number, subjectPersonId?: string): Promise<void> {
    for (const [index, [authorName, promptId, text, pictureName]] of answers.entries()) {
      const author = members[authorName];
      const mediaIds = pictureName ? [await uploadPhoto(author, pictureName)] : [];
      const input = { promptId, text, mediaIds, subjectPersonId: subjectPersonId ?? author.personId };
      await runInPast((daysAgo - index) * 24, () => createAnswer(context, author.userId, familyId, input));
    }
  }

  function approveChapters(reviewer: DevUser, personId: string, themes: Theme[]): void {
    for (const theme of themes) {
      reviewChapter(context, reviewer.userId, { personId, theme }, { revision: 1, decision: 'approved', note: '' });
    }
  }

  await addAnswers(ROSE_ANSWERS, 40, profileIds.rose);
  await runInPast(30 * 24, () => {
    startReview(context, helen.userId, profileIds.rose);
    for (const reviewer of [helen, emma]) {
      approveChapters(reviewer, profileIds.rose, ['childhood', 'school', 'work', 'love', 'parenting']);
    }
  });
  await addAnswers(HELEN_ANSWERS, 24, helen.personId);
  await addAnswers(listWeeklyAnswers(selectWeeklyPrompt(context.clock.now()).id), 6);
  await addAnswers(OWN_ANSWERS, 6);
  await runInPast(3 * 24, () => {
    startReview(context, helen.userId, helen.personId);
    approveChapters(helen, helen.personId, ['childhood', 'school']);
    approveChapters(claire, helen.personId, ['childhood']);
    createPromptRequest(context, claire.userId, familyId, {
      promptId: 'parenting-first-night',
      recipientId: emma.userId,
    });
  });
};

export default seedStories;
