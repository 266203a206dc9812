import { randomUUID } from 'node:crypto';
import { stat } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { insertEntry } from '../../../src/db/repositories/cardEntries.js';
import { listRecipientCards, type CardRow } from '../../../src/db/repositories/cards.js';
import { replaceAttachments } from '../../../src/db/repositories/media.js';
import type { EntryInput } from '../../../src/schemas/cards.js';
import { createCardEntry } from '../../../src/services/cards/entries.js';
import { addGuestEntry } from '../../../src/services/cards/guests.js';
import { finishUpload, startUpload } from '../../../src/services/media/uploads.js';
import type { DevUser } from '../../users.js';
import type { Demo, DemoSeed } from '../demo.js';

/** "Happy Birthday to You" on a synthesized xylophone. */
const TUNE_PATH = fileURLToPath(new URL('../sounds/happy-birthday.m4a', import.meta.url));

type Signature = [author: DevUser, entry: EntryInput];

async function uploadTune({ context }: Demo, owner: DevUser): Promise<string> {
  const mediaId = startUpload(context, { ownerId: owner.userId, kind: 'audio', bytes: (await stat(TUNE_PATH)).size });
  await finishUpload(context, mediaId, TUNE_PATH);
  return mediaId;
}

function getCard({ context }: Demo, recipient: DevUser, status: CardRow['status']): CardRow {
  const card = listRecipientCards(context.database, recipient.personId).find(
    (candidate) => candidate.status === status,
  );
  if (!card) throw new Error(`Person "${recipient.personId}" has no card with the status "${status}".`);
  return card;
}

async function seedOpenCard(demo: Demo): Promise<void> {
  const { context, members, profileIds, uploadPhoto } = demo;
  const { claire, daniel, helen, tom, walter } = members;
  const card = getCard(demo, walter, 'open');
  const signatures: Signature[] = [
    [claire, { kind: 'text', text: 'Happy birthday, Dad. Thank you for every Saturday on the water.' }],
    [tom, { kind: 'photo', text: 'Still the captain!', mediaId: await uploadPhoto(tom, 'sailboat') }],
    [daniel, { kind: 'voice', text: '', personId: profileIds.lily, mediaId: await uploadTune(demo, daniel) }],
    [
      helen,
      {
        kind: 'photo',
        text: 'Extra sprinkles, as always.',
        mediaId: await uploadPhoto(helen, 'birthday-cake-sprinkles'),
      },
    ],
    [claire, { kind: 'text', text: 'Woof. (He means it.)', personId: profileIds.biscuit }],
  ];
  for (const [author, entry] of signatures) createCardEntry(context, author.userId, card.id, entry);
  addGuestEntry(
    context,
    { guestToken: card.guestToken, deviceId: randomUUID() },
    {
      entryId: randomUUID(),
      guestName: 'Pat',
      kind: 'text',
      text: 'Fifty years of friendship, and you still owe me a fishing rod.',
    },
  );
}

/** `signCard` rejects a delivered card, so these entries are inserted through the repository, dated at its opening. */
async function seedDeliveredCard(demo: Demo): Promise<void> {
  const { context, members, profileIds, uploadPhoto } = demo;
  const { claire, daniel, emma, helen, walter } = members;
  const card = getCard(demo, emma, 'delivered');
  const signatures: Signature[] = [
    [
      daniel,
      {
        kind: 'photo',
        text: 'Every good day I can think of has you in it.',
        mediaId: await uploadPhoto(daniel, 'family-of-four-in-park'),
      },
    ],
    [helen, { kind: 'text', text: 'You arrived in a snowstorm and have warmed every room since. All my love, Mum.' }],
    [
      daniel,
      {
        kind: 'voice',
        text: 'I practised all week!',
        personId: profileIds.lily,
        mediaId: await uploadTune(demo, daniel),
      },
    ],
    [claire, { kind: 'photo', text: 'Same beach next year?', mediaId: await uploadPhoto(claire, 'beach-coastline') }],
    [walter, { kind: 'text', text: 'Proud of you, kiddo. Always have been.' }],
  ];
  for (const [author, { kind, text, personId = author.personId, mediaId }] of signatures) {
    const id = randomUUID();
    insertEntry(context.database, {
      id,
      cardId: card.id,
      kind,
      text,
      authorUserId: author.userId,
      authorPersonId: personId,
      guestName: null,
      guestDeviceId: null,
      createdAt: card.opensAt,
    });
    if (mediaId) replaceAttachments(context.database, { type: 'cardEntry', id }, [mediaId]);
  }
}

const HOURS_SINCE_DELIVERY = 19 * 24;
const HOURS_SINCE_OPENING = 36;

const seedCards: DemoSeed = async (demo) => {
  await demo.runInPast(HOURS_SINCE_DELIVERY, () => undefined);
  await demo.runInPast(HOURS_SINCE_OPENING, () => undefined);
  await seedDeliveredCard(demo);
  await seedOpenCard(demo);
};

export default seedCards;
