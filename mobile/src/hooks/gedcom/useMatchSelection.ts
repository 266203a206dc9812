import { useState } from 'react';
import type { Schemas } from '../../api/types';
import { useMembership } from '../useSession';

type Preview = Schemas['GedcomPreview'];
type Suggestion = Preview['matches'][number];

export interface MatchSelection {
  /** The index of the user's own record in the file. */
  ownIndex: number | undefined;
  setOwnIndex(index: number | undefined): void;
  /** The suggested matches for other people. */
  suggestions: Suggestion[];
  isAccepted(suggestion: Suggestion): boolean;
  setAccepted(suggestions: Suggestion[], isAccepted: boolean): void;
  matches: { index: number; personId: string }[];
}

export function useMatchSelection(preview: Preview): MatchSelection {
  const { personId: ownPersonId } = useMembership();
  const [ownIndex, setOwnIndex] = useState(
    () => preview.matches.find((match) => match.personId === ownPersonId)?.index,
  );
  const [rejectedIndexes, setRejectedIndexes] = useState<ReadonlySet<number>>(new Set());
  const suggestions = preview.matches.filter(({ index, personId }) => personId !== ownPersonId && index !== ownIndex);
  const isAccepted = ({ index }: Suggestion): boolean => !rejectedIndexes.has(index);

  function setAccepted(changed: Suggestion[], shouldAccept: boolean): void {
    const indexes = new Set(rejectedIndexes);
    changed.forEach(({ index }) => (shouldAccept ? indexes.delete(index) : indexes.add(index)));
    setRejectedIndexes(indexes);
  }

  const matches = suggestions.filter(isAccepted).map(({ index, personId }) => ({ index, personId }));
  if (ownIndex !== undefined) matches.push({ index: ownIndex, personId: ownPersonId });
  return { ownIndex, setOwnIndex, suggestions, isAccepted, setAccepted, matches };
}
