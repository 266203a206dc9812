import type { Context } from '../../context.js';
import type { Database } from '../../db/database.js';
import { deleteAnswerRow } from '../../db/repositories/answers.js';
import { deleteEntryRow } from '../../db/repositories/cardEntries.js';
import { deleteGiftIdeaRow } from '../../db/repositories/giftIdeas.js';
import { deleteJournalRow } from '../../db/repositories/journals.js';
import { replaceAttachments } from '../../db/repositories/media.js';
import { clearBio, listUnreceivedGifts, type ReportedContent } from '../../db/repositories/reportedContent.js';
import { deleteCapsuleItemRow } from '../../db/repositories/timeCapsules.js';
import { deleteWishItemRow } from '../../db/repositories/wishItems.js';
import { deleteWishListRow } from '../../db/repositories/wishLists.js';
import type { ResourceType } from '../../schemas/resources.js';
import { removeEvent } from '../events/removal.js';
import { personChanged } from '../families/events.js';
import { removeMessage } from '../messages/messages.js';
import { withdrawNotifications } from '../notifications/notify.js';
import { removeComment } from '../posts/comments.js';
import { removePost } from '../posts/posts.js';
import { removeTrip, removeTripItem } from '../trips/removal.js';
import { notifyClaimer } from '../wishLists/claims.js';
import { announceChange } from '../writes/announceChange.js';
import { removeMember } from '../families/membership.js';

type Remover = (context: Context, content: ReportedContent, adminId: string) => void;
type DeleteRow = (database: Database, id: string) => void;

function createRowRemover(type: ResourceType, deleteRow: DeleteRow): Remover {
  return (context, { id }) => {
    announceChange(context, { type, id });
    deleteRow(context.database, id);
    withdrawNotifications(context, { type, id });
  };
}

function createGiftRemover(type: ResourceType, deleteRow: DeleteRow): Remover {
  return (context, { id }, adminId) => {
    announceChange(context, { type, id });
    for (const gift of listUnreceivedGifts(context.database, id)) {
      notifyClaimer(context, adminId, 'claimedGiftRemoved', gift);
    }
    deleteRow(context.database, id);
  };
}

/** Keeps the `people` row, because relationships and other users' content reference it. */
function clearProfile({ database, jobs }: Context, { id }: ReportedContent): void {
  clearBio(database, id);
  replaceAttachments(database, { type: 'person', id }, []);
  jobs.raise(personChanged, { personId: id });
}

const REMOVERS: Record<ReportedContent['type'], Remover> = {
  post: (context, { id }) => removePost(context, id),
  comment: (context, { id }) => removeComment(context, id),
  message: (context, { id }) => removeMessage(context, id),
  event: (context, { id }, adminId) => removeEvent(context, id, adminId),
  person: (context, { familyId, authorId }, adminId) => removeMember(context, adminId, familyId, authorId ?? ''),
  profile: clearProfile,
  cardEntry: createRowRemover('cardEntry', deleteEntryRow),
  answer: createRowRemover('answer', deleteAnswerRow),
  journal: createRowRemover('journal', deleteJournalRow),
  trip: (context, { id }, adminId) => removeTrip(context, id, adminId),
  tripItem: (context, { id }, adminId) => removeTripItem(context, id, adminId),
  timeCapsuleItem: createRowRemover('timeCapsuleItem', deleteCapsuleItemRow),
  wishList: createGiftRemover('wishList', deleteWishListRow),
  wishItem: createGiftRemover('wishItem', deleteWishItemRow),
  giftIdea: createGiftRemover('giftIdea', deleteGiftIdeaRow),
};

/** Skips each feature's own permission check: the admin may see the content only through its report. */
export function removeReportedContent(context: Context, content: ReportedContent, adminId: string): void {
  REMOVERS[content.type](context, content, adminId);
}
