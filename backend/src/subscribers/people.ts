import type { FastifyPluginAsync } from 'fastify';
import { memberLeft, personChanged } from '../services/families/events.js';
import { emitPeopleChanged, emitPersonChanged } from '../services/people/events.js';

const personSubscribers: FastifyPluginAsync = async ({ context }) => {
  context.jobs.subscribe(personChanged, 'refreshApps', ({ personId }) => emitPersonChanged(context, personId));
  context.jobs.subscribe(memberLeft, 'refreshApps', ({ familyId }) => emitPeopleChanged(context, familyId));
};

export default personSubscribers;
