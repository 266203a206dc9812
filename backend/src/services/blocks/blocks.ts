import type { Context } from '../../context.js';
import { deleteBlock, findSharedPerson, insertBlock, listBlockedIds } from '../../db/repositories/blocks.js';
import { listMemberships } from '../../db/repositories/families.js';
import { createInvalidInputError, createNotFoundError } from '../../errors.js';
import type { Media } from '../../schemas/media.js';
import { loadMedia } from '../media/attachments.js';
import { recountAfterBlock } from '../notifications/withdrawal.js';
import { announceChange } from '../writes/announceChange.js';

/** The event is the one that any change of a family emits, so it does not tell the blocked user of the block. */
function announceBlockChange(context: Context, blockerId: string, blockedId: string): void {
  const isRecipient = (userId: string): boolean => userId === blockerId || userId === blockedId;
  for (const { familyId } of listMemberships(context.database, blockerId)) {
    announceChange(context, { type: 'family', id: familyId }, { isRecipient });
  }
}

export function blockUser(context: Context, blockerId: string, blockedId: string): void {
  context.database.transaction(() => {
    if (blockerId === blockedId) throw createInvalidInputError(`userId "${blockedId}" is the caller's own.`);
    if (!findSharedPerson(context.database, { blockerId, blockedId })) throw createNotFoundError('member', blockedId);
    insertBlock(context.database, { blockerId, blockedId });
    recountAfterBlock(context, blockerId, blockedId);
    recountAfterBlock(context, blockedId, blockerId);
    announceBlockChange(context, blockerId, blockedId);
  });
}

export function unblockUser(context: Context, blockerId: string, blockedId: string): void {
  if (!listBlockedIds(context.database, blockerId).includes(blockedId)) return;
  deleteBlock(context.database, { blockerId, blockedId });
  announceBlockChange(context, blockerId, blockedId);
}

/** The users whom `blockerId` blocked; excludes blocks in the other direction. */
export function listBlocks(
  context: Context,
  blockerId: string,
): { userId: string; name: string; photo: Media | null }[] {
  return listBlockedIds(context.database, blockerId).flatMap((blockedId) => {
    const person = findSharedPerson(context.database, { blockerId, blockedId });
    if (!person) return [];
    return {
      userId: blockedId,
      name: person.name,
      photo: loadMedia(context, { type: 'person', id: person.id })[0] ?? null,
    };
  });
}
