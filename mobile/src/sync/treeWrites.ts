import type { RequestBody, Schemas } from '../api/types';
import { people as TEXTS } from '../i18n/en/people';
import { inferRelations, type Edge } from '../shared/relationSearch.generated';
import { deriveEdgeId, deriveUnknownParentId, listRelativeEdges } from '../shared/relativeEdges.generated';
import { listChildIds, listParentIds } from '../utils/treeLinks';
import { addItem, changeItems, findMedia } from './items';
import type { ShownWrite } from './types';

type Person = Schemas['Person'];
type Tree = Schemas['Tree'];

export function editPerson<Each extends Person>(
  person: Each,
  write: ShownWrite,
  body: RequestBody<'updatePerson'>,
): Each {
  const { photoId, base, ...changes } = body;
  const photo = photoId === undefined ? person.photo : findMedia(write, photoId, [person.photo]);
  const { kind = person.kind, name = person.name } = changes;
  const guardianIds = person.guardianIds.length > 0 || kind === 'member' ? person.guardianIds : [write.accountId];
  return {
    ...person,
    ...changes,
    kind,
    photo,
    guardianIds: kind === 'placeholder' ? [] : guardianIds,
    isUnknownParent: person.isUnknownParent && name === person.name && kind === person.kind,
  };
}

export function buildPerson(write: ShownWrite, input: RequestBody<'createPerson'>): Person {
  const person: Person = {
    id: write.createdId,
    userId: null,
    name: input.name,
    calledName: null,
    kind: input.kind,
    birthDate: null,
    deathDate: null,
    isDeceased: input.kind === 'memorial',
    isAdmin: false,
    isPremium: false,
    isUnknownParent: false,
    guardianIds: [],
    photo: null,
    relation: input.kind === 'pet' ? 'pet' : 'relative',
  };
  return editPerson(person, write, input);
}

/** The body of the person that `write` creates, if it creates one. */
export function findPersonInput(write: ShownWrite): RequestBody<'createPerson'> | undefined {
  if (write.operationId === 'createPerson') return write.request.body;
  if (write.operationId !== 'addRelative') return undefined;
  const { relative } = write.request.body;
  return 'personId' in relative ? undefined : relative;
}

export function applyToPerson<Each extends Person>(person: Each, write: ShownWrite): Each | undefined {
  if (write.operationId === 'updatePerson') return editPerson(person, write, write.request.body);
  return write.operationId === 'deletePerson' ? undefined : person;
}

export function applyToPeople(people: Person[], write: ShownWrite): Person[] {
  const input = findPersonInput(write);
  return input ? addItem(people, buildPerson(write, input), 'last') : changeItems(people, write, applyToPerson);
}

function applyToLink(link: Schemas['Relationship'], write: ShownWrite): Schemas['Relationship'] | undefined {
  if (write.operationId === 'updateRelationship') return { ...link, ...write.request.body };
  return write.operationId === 'deleteRelationship' ? undefined : link;
}

function removePerson({ people, relationships }: Tree, personId: string): Tree {
  return {
    people: people.filter(({ id }) => id !== personId),
    relationships: relationships.filter((link) => link.fromPersonId !== personId && link.toPersonId !== personId),
  };
}

/** The other children's links keep their ids, as on the server, so that a later unsent write can name them. */
function replaceParent({ people, relationships }: Tree, replacedId: string, { fromPersonId, toPersonId }: Edge): Tree {
  const movedLinks = relationships.map((link) =>
    link.type === 'parent' && link.fromPersonId === replacedId && link.toPersonId !== toPersonId
      ? { ...link, fromPersonId }
      : link,
  );
  return removePerson({ people, relationships: movedLinks }, replacedId);
}

/** As on the server, a new parent replaces an unknown one with whom they share no child. */
function addEdge(tree: Tree, { createdId, request }: ShownWrite<'addRelative'>, edge: Edge): Tree {
  const { type, fromPersonId, toPersonId } = edge;
  const ownChildIds = listChildIds(tree, fromPersonId);
  if (type === 'parent' && ownChildIds.includes(toPersonId)) return tree;
  const parentIds = type === 'parent' && !request.body.keepsUnknownParent ? listParentIds(tree, toPersonId) : [];
  const replaced = tree.people.find(
    ({ id, isUnknownParent }) =>
      isUnknownParent && parentIds.includes(id) && !listChildIds(tree, id).some((each) => ownChildIds.includes(each)),
  );
  const link = { ...edge, coupleStatus: edge.coupleStatus ?? null, id: deriveEdgeId(createdId, edge) };
  const { people, relationships } = replaced ? replaceParent(tree, replaced.id, edge) : tree;
  return { people, relationships: [...relationships, link] };
}

function addRelativeLinks(tree: Tree, write: ShownWrite<'addRelative'>): Tree {
  const { createdId, request } = write;
  const { relative, ...links } = request.body;
  const relativeId = 'personId' in relative ? relative.personId : createdId;
  const isApplied = tree.relationships.some(
    (link) => [link.fromPersonId, link.toPersonId].includes(relativeId) && link.id === deriveEdgeId(createdId, link),
  );
  if (isApplied) return tree;

  let { people } = tree;
  if (links.relation === 'sibling' && !links.parentPersonIds?.length) {
    links.parentPersonIds = listParentIds(tree, relativeId);
    if (links.parentPersonIds.length === 0) {
      const parent = buildPerson(write, { name: TEXTS.unknownParentName, kind: 'placeholder' });
      people = addItem(people, { ...parent, id: deriveUnknownParentId(createdId), isUnknownParent: true }, 'last');
      links.parentPersonIds = [deriveUnknownParentId(createdId)];
    }
  }
  const personIds = new Set(people.map(({ id }) => id));
  return listRelativeEdges(request.path.personId, relativeId, links)
    .filter((edge) => personIds.has(edge.fromPersonId) && personIds.has(edge.toPersonId))
    .reduce((current, edge) => addEdge(current, write, edge), { ...tree, people });
}

/** Applies `write` to a tree or to a part of one, and leaves each `relation` as it is. */
export function applyToTree(tree: Tree, write: ShownWrite): Tree {
  if (write.operationId === 'deletePerson') return removePerson(tree, write.request.path.personId);
  const people = applyToPeople(tree.people, write);
  if (write.operationId === 'addRelative') return addRelativeLinks({ ...tree, people }, write);
  const relationships = changeItems(tree.relationships, write, applyToLink);
  return people === tree.people && relationships === tree.relationships ? tree : { people, relationships };
}

export function updateRelations({ people, relationships }: Tree, viewerPersonId: string): Tree {
  const relations = inferRelations(viewerPersonId, () => relationships);
  return {
    relationships,
    people: people.map((person) => {
      const relation = relations.get(person.id) ?? (person.kind === 'pet' ? 'pet' : 'relative');
      return relation === person.relation ? person : { ...person, relation };
    }),
  };
}
