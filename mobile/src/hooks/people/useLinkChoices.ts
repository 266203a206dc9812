import { useState } from 'react';
import type { LinkCandidate } from '../../utils/linkCandidates';

export interface LinkChoices {
  candidates: LinkCandidate[];
  listSelectedIds(role: LinkCandidate['role']): string[];
  toggleCandidate(candidate: LinkCandidate): void;
}

/** Stores only what the user toggled, so the selection follows `candidates` and never holds someone who is not shown. */
export function useLinkChoices(candidates: LinkCandidate[]): LinkChoices {
  const [choices, setChoices] = useState<Record<string, boolean>>({});
  const getKey = ({ role, person }: LinkCandidate): string => `${role} ${person.id}`;
  const isSelected = (candidate: LinkCandidate): boolean => choices[getKey(candidate)] ?? candidate.isLikely;

  function toggleCandidate(candidate: LinkCandidate): void {
    const exclusiveCandidates = candidates.filter(({ role }) => role === 'partner' && candidate.role === 'partner');
    const clearedChoices = Object.fromEntries(exclusiveCandidates.map((each) => [getKey(each), false]));
    setChoices({ ...choices, ...clearedChoices, [getKey(candidate)]: !isSelected(candidate) });
  }

  return {
    candidates,
    listSelectedIds: (role) =>
      candidates.filter((each) => each.role === role && isSelected(each)).map(({ person }) => person.id),
    toggleCandidate,
  };
}
