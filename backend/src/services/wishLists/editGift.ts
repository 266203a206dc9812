import { LIMITS } from '../../limits.js';
import type { GiftChanges, GiftInput } from '../../schemas/wishLists.js';
import { mergeText } from '../writes/mergeText.js';

export function editGift(gift: GiftInput, changes: GiftChanges): GiftInput {
  const { title = gift.title, link = gift.link, priceCents = gift.priceCents } = changes;
  const note = mergeText({
    field: 'note',
    maxLength: LIMITS.noteLength,
    current: gift.note,
    edited: changes.note,
    base: changes.base?.note,
  });
  return { title, link, priceCents, note };
}
