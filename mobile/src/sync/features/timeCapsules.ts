import type { QueryDefinitions, WriteDefinitions } from '../types';

export const TIME_CAPSULE_WRITES = {
  addTimeCapsuleItem: { type: 'timeCapsuleItem', action: 'create' },
  updateTimeCapsuleItem: { type: 'timeCapsuleItem', action: 'update' },
} satisfies WriteDefinitions;

export const TIME_CAPSULE_QUERIES = {
  listTimeCapsules: { follows: ['timeCapsule'] },
  getTimeCapsule: { follows: ['timeCapsule', 'timeCapsuleItem'] },
} satisfies QueryDefinitions;
