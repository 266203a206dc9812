import { randomUUID } from 'node:crypto';
import type { Context } from '../../context.js';
import { replaceAttachments } from '../../db/repositories/media.js';
import { deleteOffer, findVisibleOffer, insertOffer } from '../../db/repositories/profileOffers.js';
import { createNotFoundError } from '../../errors.js';
import type { DetailField } from '../../schemas/merges.js';
import type { ProfileOffer } from '../../schemas/people.js';
import { listRepresentativeIds } from '../families/members.js';
import { loadMedia } from '../media/attachments.js';
import { notifyUsers } from '../notifications/notify.js';
import { announceChange } from '../writes/announceChange.js';
import { updatePerson } from './profiles.js';

/** Stores `details` for the account or the guardians of `person` to decide on, unless all of them are null. */
export function offerDetails(
  context: Context,
  person: { id: string; familyId: string },
  { photo, ...details }: Omit<ProfileOffer, 'id'>,
): void {
  if (!photo && Object.values(details).every((value) => value === null)) return;
  const offer = { type: 'profileOffer', id: randomUUID() } as const;
  insertOffer(context.database, { ...details, id: offer.id, personId: person.id });
  if (photo) replaceAttachments(context.database, offer, [photo.id]);
  notifyUsers(context, {
    kind: 'profileDetailsOffered',
    group: 'family',
    familyId: person.familyId,
    recipientIds: listRepresentativeIds(context, person.id),
    personId: person.id,
    source: offer,
    target: { type: 'person', id: person.id },
  });
}

/** Applies the offer's `fields` and drops the rest. An offered bio is appended to the current one. */
export function resolveOffer(context: Context, userId: string, id: string, fields: DetailField[]): void {
  const { database } = context;
  database.transaction(() => {
    const offer = findVisibleOffer(database, { viewerId: userId, id });
    if (!offer) throw createNotFoundError('profileOffer', id);
    const resource = { type: 'profileOffer', id } as const;
    const entries = fields.flatMap((field) =>
      field !== 'photo' && offer[field] ? [[field, offer[field]] as const] : [],
    );
    updatePerson(context, userId, offer.personId, { ...Object.fromEntries(entries), base: { bio: '' } });
    const [photo] = loadMedia(context, resource);
    if (photo && fields.includes('photo'))
      replaceAttachments(database, { type: 'person', id: offer.personId }, [photo.id]);
    announceChange(context, resource);
    deleteOffer(database, id);
  });
}
