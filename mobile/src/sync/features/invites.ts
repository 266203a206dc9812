import type { QueryDefinitions } from '../types';

export const INVITE_QUERIES = {
  listInvites: { follows: ['person'] },
  listReceivedInvites: { follows: ['invite'] },
  findInvitee: { follows: [] },
} satisfies QueryDefinitions;
