import type { Schemas } from '../api/types';
import { followEdge, type Edge } from '../shared/relationSearch.generated';

type Tree = Schemas['Tree'];
type Profile = Schemas['Profile'];

interface Links {
  relationships: Edge[];
}

export function listParentIds({ relationships }: Links, personId: string): string[] {
  return relationships.flatMap((link) =>
    link.type === 'parent' && link.toPersonId === personId ? link.fromPersonId : [],
  );
}

export function listChildIds({ relationships }: Links, personId: string): string[] {
  return relationships.flatMap((link) =>
    link.type === 'parent' && link.fromPersonId === personId ? link.toPersonId : [],
  );
}

export function listAdjacentLinks<Link extends Edge>(links: Link[], personId: string): Link[] {
  return links.filter((link) => link.fromPersonId === personId || link.toPersonId === personId);
}

/** The parents, partners and children of `personId`, as `getProfile` returns them. */
export function listRelatives({ people, relationships }: Tree, personId: string): Profile['relatives'] {
  return listAdjacentLinks(relationships, personId).flatMap((relationship) => {
    const link = followEdge(relationship, personId);
    const person = people.find(({ id }) => id === link.personId);
    return person ? { step: link.step, relationship, person } : [];
  });
}

/** The part of the tree that `profile` holds. */
export function convertProfileToTree(profile: Profile): Tree {
  return {
    people: [profile, ...profile.relatives.map(({ person }) => person)],
    relationships: profile.relatives.map(({ relationship }) => relationship),
  };
}
