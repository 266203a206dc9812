import { describe, expect, it } from 'vitest';
import { advanceDays } from '../people/support.js';
import { createTestFamily } from '../support/testApp.js';

/** Ann has mailed the outsider an invite and resent it twice. */
async function createUsedQuota({ isBlocked = false } = {}) {
  const family = await createTestFamily();
  const { app, ann, outsider, familyPath } = family;
  if (isBlocked) app.block(outsider, ann);
  const inviteOutsider = (member) =>
    member.post(`${familyPath}/invites`, { email: outsider.email, relationType: 'child' });
  const { body: invite } = await inviteOutsider(ann);
  const resendInvite = () => ann.post(`/api/invites/${invite.id}/resend`);
  await resendInvite();
  await resendInvite();
  return { ...family, inviteOutsider, resendInvite };
}

describe('the limit on mail that a member causes', () => {
  it.each([false, true])('refuses a fourth mail to one address with isBlocked %s', async (isBlocked) => {
    const { ann, inviteOutsider, resendInvite } = await createUsedQuota({ isBlocked });

    expect((await resendInvite()).body.code).toBe('MAIL_LIMIT_REACHED');
    expect((await inviteOutsider(ann)).body.code).toBe('MAIL_LIMIT_REACHED');
  });

  it('does not apply to another member', async () => {
    const { ben, inviteOutsider } = await createUsedQuota();

    expect((await inviteOutsider(ben)).status).toBe(200);
  });

  it('ends after 24 hours', async () => {
    const { app, resendInvite } = await createUsedQuota();

    await advanceDays(app, 1);

    expect((await resendInvite()).status).toBe(200);
  });
});
