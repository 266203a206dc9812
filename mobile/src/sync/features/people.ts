import type { QueryDefinitions, WriteDefinitions } from '../types';

export const PERSON_WRITES = {
  createPerson: { type: 'person', action: 'create' },
  updatePerson: { type: 'person', action: 'update' },
  addRelative: { type: 'person', action: 'create' },
} satisfies WriteDefinitions;

export const PERSON_QUERIES = {
  listPeople: { follows: ['person'] },
  getTree: { follows: ['person'] },
  getProfile: { follows: [], followsEvery: ['person'] },
} satisfies QueryDefinitions;
