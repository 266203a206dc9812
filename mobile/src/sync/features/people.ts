import type { Schemas } from '../../api/types';
import { convertProfileToTree, listRelatives } from '../../utils/treeLinks';
import { changeItem, replaceItems } from '../items';
import {
  applyToPeople,
  applyToPerson,
  applyToTree,
  buildPerson,
  findPersonInput,
  updateRelations,
} from '../treeWrites';
import type { QueryDefinitions, ShownWrite, WriteDefinitions } from '../types';

type Profile = Schemas['Profile'];

export const PERSON_WRITES = {
  createPerson: {
    type: 'person',
    action: 'create',
    editedBy: 'updatePerson',
    deletedBy: { operationId: 'deletePerson', parameter: 'personId' },
  },
  updatePerson: { type: 'person', action: 'update', textFields: ['bio'] },
  deletePerson: { type: 'person', action: 'delete' },
  // It has no `deletedBy`, because its result can be a person who was in the tree before.
  addRelative: { type: 'person', action: 'create' },
  updateRelationship: { type: 'person', action: 'update' },
  deleteRelationship: { type: 'person', action: 'delete' },
  resolveProfileOffer: { type: 'person', action: 'update' },
} satisfies WriteDefinitions;

function buildProfile(write: ShownWrite): Profile | undefined {
  const input = findPersonInput(write);
  if (!input) return undefined;
  const { bio = '', isPetCardEnabled = false } = input;
  const state = { hasAccount: false, canEdit: true, deathReport: null, offers: [], relationChain: [], relatives: [] };
  return { ...buildPerson(write, input), ...state, bio, isPetCardEnabled };
}

function resolveOffer(profile: Profile, { request }: ShownWrite<'resolveProfileOffer'>): Profile {
  const offer = profile.offers.find(({ id }) => id === request.path.profileOfferId);
  if (!offer) return profile;
  const values = { ...offer, bio: [profile.bio, offer.bio].filter(Boolean).join('\n') };
  const changes = Object.fromEntries(request.body.fields.map((field) => [field, values[field]]));
  return { ...profile, ...changes, offers: profile.offers.filter((each) => each !== offer) };
}

function applyToProfile(profile: Profile, write: ShownWrite): Profile | undefined {
  if (write.operationId === 'resolveProfileOffer') return resolveOffer(profile, write);
  const editedProfile = changeItem(profile, write, applyToPerson);
  const tree = convertProfileToTree(profile);
  const editedTree = applyToTree(tree, write);
  if (!editedProfile || editedTree === tree) return editedProfile;
  return { ...editedProfile, relatives: listRelatives(editedTree, profile.id) };
}

export const PERSON_QUERIES = {
  listPeople: {
    follows: ['person'],
    applyWrite(list, write) {
      const people = applyToPeople(list.items, write);
      return replaceItems(list, people === list.items ? people : people.filter(({ kind }) => kind !== 'placeholder'));
    },
  },
  getTree: {
    follows: ['person'],
    applyWrite(tree, write) {
      const editedTree = applyToTree(tree, write);
      return editedTree === tree ? tree : updateRelations(editedTree, write.personId);
    },
  },
  getProfile: {
    follows: ['profileOffer'],
    followsEvery: ['person'],
    applyWrite: applyToProfile,
    buildUnsentData: buildProfile,
  },
  previewMerge: { follows: [], followsEvery: ['person'] },
} satisfies QueryDefinitions;
