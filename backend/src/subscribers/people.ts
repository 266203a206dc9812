import type { FastifyPluginAsync } from 'fastify';
import { memberLeft, personChanged } from '../services/families/events.js';
import { announceChange } from '../services/writes/announceChange.js';

const personSubscribers: FastifyPluginAsync = async ({ context }) => {
  context.jobs.subscribe(personChanged, 'refreshApps', ({ personId }) =>
    announceChange(context, { type: 'person', id: personId }),
  );
  context.jobs.subscribe(memberLeft, 'refreshApps', ({ familyId }) =>
    announceChange(context, { type: 'family', id: familyId }),
  );
};

export default personSubscribers;
