import { useState } from 'react';
import { listLinkCandidates, type LinkCandidate, type LinkPerson } from '../../utils/linkCandidates';
import { useMembership } from '../useSession';
import { useDirectory } from './useDirectory';
import { useLinkChoices, type LinkChoices } from './useLinkChoices';
import { useTree } from './useTree';

export interface ParentChoices extends LinkChoices {
  addCandidate(person: LinkPerson): void;
}

/** The parents of a new managed child: the user, their partners, and anyone they pick. */
export function useParentChoices(isEnabled: boolean): ParentChoices {
  const { personId } = useMembership();
  const { me } = useDirectory();
  const tree = useTree({ enabled: isEnabled }).data;
  const [pickedPeople, setPickedPeople] = useState<LinkPerson[]>([]);
  const createCandidate = (person: LinkPerson): LinkCandidate => ({ role: 'parent', person, isLikely: true });
  const candidates = [
    ...(me ? [createCandidate(me)] : []),
    ...(tree ? listLinkCandidates(tree, personId, 'child') : []),
    ...pickedPeople.map(createCandidate),
  ];
  const choices = useLinkChoices(isEnabled ? candidates : []);
  return { ...choices, addCandidate: (person) => setPickedPeople([...pickedPeople, person]) };
}
