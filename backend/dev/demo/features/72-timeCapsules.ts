import { addTimeCapsuleItem } from '../../../src/services/timeCapsules/items.js';
import { sealTimeCapsule } from '../../../src/services/timeCapsules/sealing.js';
import { createTimeCapsule } from '../../../src/services/timeCapsules/timeCapsules.js';
import type { DevUser } from '../../users.js';
import type { Demo, DemoSeed } from '../demo.js';

interface DemoCapsule {
  author: DevUser;
  title: string;
  recipientIds: string[];
  unlockDate: string;
  letter: string;
  pictureName: string;
  isSealed: boolean;
}

const DAY_HOURS = 24;

async function seedCapsule(
  { context, familyId, uploadPhoto, runInPast }: Demo,
  daysAgo: number,
  capsule: DemoCapsule,
): Promise<void> {
  const { author, letter, pictureName, isSealed, ...input } = capsule;
  const mediaId = await uploadPhoto(author, pictureName);
  await runInPast(daysAgo * DAY_HOURS, () => {
    const { id } = createTimeCapsule(context, author.userId, familyId, input);
    addTimeCapsuleItem(context, author.userId, id, { text: letter });
    addTimeCapsuleItem(context, author.userId, id, { text: '', mediaId });
    if (isSealed) sealTimeCapsule(context, author.userId, id);
  });
}

const seedTimeCapsules: DemoSeed = async (demo) => {
  const { members, profileIds, today, runInPast } = demo;
  const { emma, helen, claire, daniel } = members;

  await seedCapsule(demo, 40, {
    author: helen,
    title: 'For a grey day',
    recipientIds: [emma.personId, claire.personId],
    unlockDate: today.subtract({ days: 3 }).toString(),
    letter:
      'My dears,\n\nI planted the tulips this morning, and thought of you both at six and one, digging them straight back up. They always came through anyway. So will you.\n\nLove, Mum',
    pictureName: 'garden-tulips',
    isSealed: true,
  });
  await runInPast(2 * DAY_HOURS, () => undefined);
  await seedCapsule(demo, 25, {
    author: emma,
    title: 'For your 18th birthday',
    recipientIds: [profileIds.lily],
    unlockDate: today.add({ years: 9, days: 19 }).toString(),
    letter: 'Today you are nearly nine, and you want to be a vet who also flies planes.',
    pictureName: 'birthday-cake-sprinkles',
    isSealed: true,
  });
  await seedCapsule(demo, 1, {
    author: emma,
    title: 'Our twentieth anniversary',
    recipientIds: [daniel.personId],
    unlockDate: today.add({ years: 5 }).toString(),
    letter: 'I wonder if we ever did fix the back gate. I rather hope not.',
    pictureName: 'mountain-lake',
    isSealed: false,
  });
};

export default seedTimeCapsules;
