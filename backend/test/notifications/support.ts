import { addMember } from '../../src/services/families/families.js';

/** Adds the account of `member` to the family of `host`. */
export async function joinFamily(app, member, host) {
  addMember(app.context, {
    userId: member.userId,
    familyId: host.familyId,
    name: member.name,
    birthDate: null,
    isAdmin: false,
  });
  await app.context.jobs.runDueJobs();
}
