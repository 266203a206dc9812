import type { FastifyPluginAsync } from 'fastify';
import { advanceCards, advanceCardsJob } from '../services/cards/lifecycle.js';
import { memberJoined, memberLeft, personChanged } from '../services/families/events.js';

const cardSubscribers: FastifyPluginAsync = async ({ context }) => {
  const advancePersonCards = ({ personId }: { personId: string }): void => advanceCards(context, personId);

  context.jobs.handleInTransaction(advanceCardsJob, advancePersonCards);
  context.jobs.subscribe(personChanged, 'advanceCards', advancePersonCards);
  context.jobs.subscribe(memberJoined, 'advanceCards', advancePersonCards);
  context.jobs.subscribe(memberLeft, 'advanceCards', advancePersonCards);
};

export default cardSubscribers;
