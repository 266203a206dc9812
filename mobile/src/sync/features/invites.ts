import { addDays } from 'date-fns';
import { LIMITS } from '../../api/limits.generated';
import type { Schemas } from '../../api/types';
import { changeItems, replaceItems } from '../items';
import type { QueryDefinitions, ShownWrite, WriteDefinitions } from '../types';

type Invite = Schemas['Invite'];

export const INVITE_WRITES = {
  createInvite: { type: 'invite', action: 'create', deletedBy: { operationId: 'revokeInvite', parameter: 'inviteId' } },
  revokeInvite: { type: 'invite', action: 'delete' },
} satisfies WriteDefinitions;

/** An unsent invite has an empty `url` and `relatedPersonName`. */
function buildInvite(write: ShownWrite<'createInvite'>): Invite {
  const { email, relationType, relatedPersonId = write.personId } = write.request.body;
  return (
    write.response ?? {
      id: write.createdId,
      email: email?.trim().toLowerCase() ?? null,
      relationType,
      relatedPersonId,
      relatedPersonName: '',
      status: 'pending',
      expiresAt: addDays(write.createdAt, LIMITS.inviteLifetimeDays).toISOString(),
      url: '',
    }
  );
}

function applyToInvites(invites: Invite[], write: ShownWrite): Invite[] {
  if (write.operationId === 'revokeInvite') return changeItems(invites, write, () => undefined);
  if (write.operationId !== 'createInvite') return invites;
  const invite = buildInvite(write);
  return [invite, ...invites.filter(({ id, email }) => id !== invite.id && (email === null || email !== invite.email))];
}

export const INVITE_QUERIES = {
  listInvites: {
    follows: ['person', 'invite'],
    followsEvery: ['user'],
    applyWrite: (list, write) => replaceItems(list, applyToInvites(list.items, write)),
  },
  listReceivedInvites: { follows: ['invite'] },
  findInvitee: { follows: [] },
} satisfies QueryDefinitions;
