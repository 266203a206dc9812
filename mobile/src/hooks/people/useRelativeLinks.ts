import { useState } from 'react';
import type { RequestBody, Schemas } from '../../api/types';

export type Relation = RequestBody<'addRelative'>['relation'];
export type CoupleStatus = NonNullable<Schemas['Relationship']['coupleStatus']>;
type Links = Pick<RequestBody<'addRelative'>, 'coupleStatus' | 'parentPersonIds' | 'partnerPersonId'>;

export interface RelativeLinks {
  /** The people whom the new relative may also be linked to. */
  candidates: Schemas['Person'][];
  selectedIds: string[];
  toggleCandidate(personId: string): void;
  /** Undefined if the new relationships include no couple. */
  coupleStatus: CoupleStatus | undefined;
  setCoupleStatus(status: CoupleStatus): void;
  requestFields: Links;
}

const CANDIDATE_STEPS: Record<Relation, string[]> = {
  parent: ['parent'],
  sibling: ['parent'],
  child: ['partner', 'formerPartner'],
  partner: [],
};

/**
 * The additional relationships for `relation`: a child's other parent, a sibling's shared parents, a parent's partner.
 */
export function useRelativeLinks({ relatives }: Schemas['Profile'], relation: Relation): RelativeLinks {
  const candidates = relatives.filter(({ step }) => CANDIDATE_STEPS[relation].includes(step));
  const [status, setCoupleStatus] = useState<CoupleStatus>('married');
  const [selectedIds, setSelectedIds] = useState(() => {
    const likelyIds = candidates.filter(({ step }) => step !== 'formerPartner').map(({ person }) => person.id);
    return relation === 'sibling' || likelyIds.length === 1 ? likelyIds : [];
  });

  function toggleCandidate(personId: string): void {
    if (selectedIds.includes(personId)) setSelectedIds(selectedIds.filter((id) => id !== personId));
    else setSelectedIds(relation === 'parent' ? [personId] : [...selectedIds, personId]);
  }

  const partnerPersonId = relation === 'parent' ? selectedIds[0] : undefined;
  const coupleStatus = relation === 'partner' || partnerPersonId ? status : undefined;
  const parentPersonIds = relation === 'parent' || candidates.length === 0 ? undefined : selectedIds;
  return {
    candidates: candidates.map(({ person }) => person),
    selectedIds,
    toggleCandidate,
    coupleStatus,
    setCoupleStatus,
    requestFields: { coupleStatus, partnerPersonId, parentPersonIds },
  };
}
