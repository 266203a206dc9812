import { groupBy } from '../../collections.js';
import type { RelationshipRow } from '../../db/repositories/relationships.js';
import type { GedcomMatch, GedcomWarning } from '../../schemas/gedcom.js';
import { isImpossibleLink } from '../people/impossibleLinks.js';
import type { TreeRows } from '../people/treeJson.js';
import { EXAMPLE_COUNT } from './parse.js';
import type { GedcomContent } from './types.js';

type Link = Pick<RelationshipRow, 'type' | 'fromPersonId' | 'toPersonId'>;

function listImpossibleLinks(links: Link[]): Link[] {
  const linksByChild = groupBy(
    links.filter((link) => link.type === 'parent'),
    (link) => link.toPersonId,
  );
  const listParentIds = (id: string): string[] => linksByChild.get(id)?.map((link) => link.fromPersonId) ?? [];
  return links.filter((link) => isImpossibleLink(link, listParentIds));
}

/** Warns of the links that are possible in the file and in `tree`, but not once `matches` join the two. */
export function reviewMatches(
  { people, edges }: GedcomContent,
  tree: TreeRows,
  matches: GedcomMatch[],
): GedcomWarning[] {
  if (matches.length === 0) return [];
  const matchedIds = new Map(matches.map(({ index, personId }) => [index, personId]));
  const getId = (index: number): string => matchedIds.get(index) ?? String(index);
  const fileLinks = edges.map(({ type, from, to }) => ({ type, fromPersonId: getId(from), toPersonId: getId(to) }));
  const names = new Map([
    ...people.map(({ name }, index) => [getId(index), name] as const),
    ...tree.people.map(({ id, name }) => [id, name] as const),
  ]);
  const describeLink = (link: Link): string => `${names.get(link.fromPersonId)} – ${names.get(link.toPersonId)}`;

  const knownLinks = new Set(
    [fileLinks, tree.relationships].flatMap((links) => listImpossibleLinks(links).map(describeLink)),
  );
  const joinedLinks = new Set(listImpossibleLinks([...fileLinks, ...tree.relationships]).map(describeLink));
  const newLinks = [...joinedLinks].filter((link) => !knownLinks.has(link));
  if (newLinks.length === 0) return [];
  return [{ code: 'impossibleMatch', count: newLinks.length, examples: newLinks.slice(0, EXAMPLE_COUNT) }];
}
