import type { Schemas } from '../api/types';
import { followEdge, type Edge } from '../shared/relationSearch.generated';
import { listRelativeEdges, type RelativeLinks } from '../shared/relativeEdges.generated';
import { listAdjacentLinks, listChildIds, listParentIds } from './treeLinks';

export type LinkPerson = Pick<Schemas['Person'], 'id' | 'name'> &
  Partial<Pick<Schemas['Person'], 'photo' | 'isUnknownParent'>>;

export interface LinkTree {
  people: LinkPerson[];
  relationships: Edge[];
}

export interface LinkCandidate {
  /** What `person` would be to the new relative. */
  role: 'parent' | 'child' | 'partner';
  person: LinkPerson;
  /** The default of its checkbox. */
  isLikely: boolean;
}

/** The people whom a new `relation` of `personId` may also be linked to. */
export function listLinkCandidates(
  tree: LinkTree,
  personId: string,
  relation: RelativeLinks['relation'],
): LinkCandidate[] {
  const listPeople = (ids: string[]): LinkPerson[] => tree.people.filter(({ id }) => ids.includes(id));
  const createCandidates = (
    role: LinkCandidate['role'],
    ids: string[],
    isLikely: (id: string) => boolean,
  ): LinkCandidate[] => listPeople(ids).map((person) => ({ role, person, isLikely: isLikely(person.id) }));
  const hasOneParent = (id: string): boolean => listParentIds(tree, id).length === 1;
  const parentIds = listParentIds(tree, personId);

  switch (relation) {
    case 'sibling':
      return createCandidates('parent', parentIds, () => true);
    case 'partner':
      return createCandidates('child', listChildIds(tree, personId), hasOneParent);
    case 'child': {
      const links = listAdjacentLinks(tree.relationships, personId).map((link) => followEdge(link, personId));
      const listIds = (step: string): string[] =>
        links.filter((link) => link.step === step).map((link) => link.personId);
      const currentIds = listIds('partner');
      return createCandidates('parent', [...currentIds, ...listIds('formerPartner')], (id) => currentIds.join() === id);
    }
    case 'parent': {
      // The new parent replaces an unknown one, so that one's children need no choice.
      const realIds = listPeople(parentIds).flatMap(({ id, isUnknownParent }) => (isUnknownParent ? [] : id));
      const siblingIds = realIds.flatMap((id) => listChildIds(tree, id)).filter((id) => id !== personId);
      return [
        ...createCandidates('partner', realIds, () => realIds.length === 1),
        ...createCandidates('child', siblingIds, (id) => realIds.length === 1 && hasOneParent(id)),
      ];
    }
  }
}

/** `tree` with each invitee who is not in it yet, under the id of their invite. */
export function addInvitees(
  tree: LinkTree,
  invites: Schemas['Invite'][],
  getName: (invite: Schemas['Invite']) => string,
): LinkTree {
  return invites.reduce((current, invite) => {
    const { id, relationType, relatedPersonId } = invite;
    if (relationType === 'self') return current;
    return {
      people: [...current.people, { id, name: getName(invite) }],
      relationships: [...current.relationships, ...listRelativeEdges(relatedPersonId, id, { relation: relationType })],
    };
  }, tree);
}
