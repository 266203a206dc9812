import { createInvite } from '../../../src/services/invites/invites.js';
import { listNotifications, readNotification } from '../../../src/services/notifications/notifications.js';
import type { DemoSeed } from '../demo.js';

const UNREAD_COUNT = 4;

const seedAccounts: DemoSeed = async ({ context, familyId, members, runInPast }) => {
  const { emma, daniel } = members;
  const toDaniel = { relationType: 'parent', relatedPersonId: daniel.personId } as const;
  await runInPast(18 * 24, () => createInvite(context, emma.userId, familyId, toDaniel));
  await runInPast(3 * 24, () =>
    createInvite(context, emma.userId, familyId, { ...toDaniel, email: 'peggy@example.com' }),
  );

  for (const { userId } of Object.values(members)) {
    const { items } = listNotifications(context, userId, { filter: 'all', limit: 500 });
    items.slice(UNREAD_COUNT).forEach(({ id }) => readNotification(context, userId, id));
  }
};

export default seedAccounts;
