import { useTranslation } from 'react-i18next';
import type { RequestBody } from '../../api/types';
import { addInvitees, listLinkCandidates } from '../../utils/linkCandidates';
import { useLinkChoices, type LinkChoices } from '../people/useLinkChoices';
import { useTree } from '../people/useTree';
import { useMembership } from '../useSession';
import { useSentInvites } from './useInvites';

type InviteInput = Partial<Pick<RequestBody<'createInvite'>, 'relationType' | 'relatedPersonId' | 'email'>>;

/** The further parents and children of an invitee, among the tree's people and the user's other invitees. */
export function useInviteLinkChoices({ relationType = 'self', relatedPersonId, email }: InviteInput): LinkChoices {
  const { t } = useTranslation();
  const { personId } = useMembership();
  const tree = useTree().data ?? { people: [], relationships: [] };
  const otherInvites = (useSentInvites().data?.items ?? []).filter(
    (invite) => invite.email !== email?.trim().toLowerCase(),
  );
  const linkTree = addInvitees(tree, otherInvites, (invite) => invite.email ?? t('invites.invitedByLink'));
  const candidates =
    relationType === 'self' ? [] : listLinkCandidates(linkTree, relatedPersonId ?? personId, relationType);
  return useLinkChoices(candidates.filter(({ role }) => role !== 'partner'));
}
