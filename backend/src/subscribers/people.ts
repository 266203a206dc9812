import type { FastifyPluginAsync } from 'fastify';
import { findPerson } from '../db/repositories/people.js';
import { memberLeft } from '../services/families/events.js';
import { emitPeopleChanged, personChanged } from '../services/people/events.js';

const personSubscribers: FastifyPluginAsync = async ({ context }) => {
  context.jobs.subscribe(personChanged, 'refreshApps', ({ personId }) => {
    const person = findPerson(context.database, personId);
    if (person) emitPeopleChanged(context, person.familyId);
  });
  context.jobs.subscribe(memberLeft, 'refreshApps', ({ familyId }) => emitPeopleChanged(context, familyId));
};

export default personSubscribers;
