import { describe, expect, it } from 'vitest';
import { findLastMail } from '../support/mail.js';
import { createTestFamily } from '../support/testApp.js';
import { listReports, removeReported, reportResource } from '../support/reports.js';

/** Ben's post is for Cleo only, and Cleo has reported it. */
async function createReportedPost() {
  const family = await createTestFamily();
  const { body: post } = await family.ben.post(`${family.familyPath}/posts`, {
    text: 'Rude',
    audience: 'selected',
    viewerIds: [family.cleo.userId],
  });
  await reportResource(family.cleo, 'post', post.id);
  return { ...family, post };
}

describe('reports', () => {
  it('shows an admin the reported content, without the reporter', async () => {
    const { ann, cleo } = await createReportedPost();

    const reports = await listReports(ann);

    expect(reports).toMatchObject([{ type: 'post', text: 'Rude', authorName: 'Ben', reason: 'Unkind' }]);
    expect(JSON.stringify(reports)).not.toContain(cleo.userId);
  });

  it('lets an admin remove content that only the report shows them', async () => {
    const { ann, ben, post } = await createReportedPost();

    await removeReported(ann);

    expect((await ben.get(`/api/posts/${post.id}`)).status).toBe(404);
  });

  it('removes a reported message after the reporter has blocked its author', async () => {
    const { ann, ben, cleo, familyPath } = await createTestFamily();
    const messagesPath = `/api/conversations/${(await ben.get(`${familyPath}/conversations`)).body.items[0].id}/messages`;
    await reportResource(cleo, 'message', (await ben.post(messagesPath, { text: 'Rude' })).body.id);
    await cleo.put(`/api/blocks/${ben.userId}`);

    await removeReported(ann);

    expect((await ben.get(messagesPath)).body.items).toEqual([]);
  });

  it('removes a reported member from the family', async () => {
    const { ann, ben, cleo } = await createTestFamily();
    await reportResource(cleo, 'person', ben.personId);

    await removeReported(ann);

    expect((await ben.get('/api/account')).body.memberships).toEqual([]);
  });

  it('refuses the list to a member who is no admin', async () => {
    const { dan, familyPath } = await createReportedPost();

    expect((await dan.get(`${familyPath}/reports`)).status).toBe(403);
  });

  it('answers 404 for content that the reporter cannot see', async () => {
    const { dan, post } = await createReportedPost();

    expect((await reportResource(dan, 'post', post.id)).status).toBe(404);
  });

  it('sends a report about the only admin to support instead', async () => {
    const { app, ann, ben } = await createTestFamily();

    await reportResource(ben, 'person', ann.personId);

    expect(await listReports(ann)).toEqual([]);
    expect(findLastMail(app, app.config.supportEmail).text).toContain('Unkind');
  });
});
