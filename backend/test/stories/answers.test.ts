import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/clock.js';
import { PROMPTS, selectWeeklyPrompt } from '../../src/services/stories/prompts/index.js';
import { createProfile, listNotificationKinds } from '../people/support.js';
import { createTestFamily } from '../support/testApp.js';
import { uploadPhoto } from '../support/uploads.js';

const promptId = 'childhood-kitchen';
const postAnswer = (member, text, changes = {}) =>
  member.post(`${member.familyPath}/answers`, { promptId, subjectPersonId: member.personId, text, ...changes });

describe('prompts', () => {
  it.each(['childhood', 'school', 'work', 'love', 'parenting'])('has 24 distinct prompts on %s', async (theme) => {
    const { ann } = await createTestFamily();

    const { items } = (await ann.get('/api/prompts')).body;

    expect(new Set(items.filter((prompt) => prompt.theme === theme).map((prompt) => prompt.id)).size).toBe(24);
  });

  it('names the subject in every question about someone else', () => {
    expect(PROMPTS.filter((prompt) => !prompt.aboutText.includes('{name}'))).toEqual([]);
  });

  it('repeats no question of the week within 120 weeks', () => {
    const ids = PROMPTS.map(
      (_prompt, week) => selectWeeklyPrompt(new Date(Date.UTC(2027, 0, 1) + week * 7 * DAY_MS)).id,
    );

    expect(new Set(ids).size).toBe(120);
  });
});

describe('answers', () => {
  it('accepts 5,000 emoji without truncation', async () => {
    const { ann } = await createTestFamily();
    const text = '😀'.repeat(5000);

    expect((await postAnswer(ann, text)).body.text).toBe(text);
  });

  it('refuses 5,001 characters', async () => {
    const { ann } = await createTestFamily();

    expect((await postAnswer(ann, 'a'.repeat(5001))).body.code).toBe('LIMIT_EXCEEDED');
  });

  it('refuses an answer without text or media', async () => {
    const { ann } = await createTestFamily();

    expect((await postAnswer(ann, '  ')).status).toBe(400);
  });

  it('lists several people’s answers to one question, without a blocked author’s', async () => {
    const { app, ann, ben, cleo, familyPath } = await createTestFamily();
    for (const member of [ann, ben, cleo]) await postAnswer(member, member.name);
    app.block(cleo, ann);

    const { body } = await ann.get(`${familyPath}/answers?promptId=${promptId}`);

    expect(body.items.map((answer) => answer.text)).toEqual(['Ben', 'Ann']);
  });

  it('accepts an answer about a memorial that the author does not manage', async () => {
    const { ann, ben } = await createTestFamily();
    const subjectPersonId = await createProfile(ann, 'Gran', 'memorial');

    expect((await postAnswer(ben, 'Bread.', { subjectPersonId })).body.subjectName).toBe('Gran');
  });

  it('keeps the photo when only the text is edited', async () => {
    const { app, ann } = await createTestFamily();
    const mediaId = await uploadPhoto(app, ann);
    const { body: answer } = await postAnswer(ann, 'Bread.', { mediaIds: [mediaId] });

    const { body } = await ann.patch(`/api/answers/${answer.id}`, { text: 'Rye bread.' });

    expect(body.media).toMatchObject([{ id: mediaId }]);
  });

  it('refuses an edit by another member', async () => {
    const { ann, ben } = await createTestFamily();
    const { body } = await postAnswer(ben, 'Bread.');

    expect((await ann.patch(`/api/answers/${body.id}`, { text: 'Toast.' })).status).toBe(403);
  });

  it('lets an admin delete an answer', async () => {
    const { ann, ben } = await createTestFamily();
    const { body } = await postAnswer(ben, 'Bread.');

    await ann.delete(`/api/answers/${body.id}`);

    expect((await ben.get(`/api/answers/${body.id}`)).status).toBe(404);
  });
});

describe('asking a relative', () => {
  async function createAskedFamily() {
    const family = await createTestFamily();
    await family.ann.post(`${family.familyPath}/prompt-requests`, { promptId, recipientId: family.ben.userId });
    const listRequests = async () => (await family.ben.get(`${family.familyPath}/story-overview`)).body.requests;
    return { ...family, listRequests };
  }

  it('sends the prompt to the relative', async () => {
    const { ann, ben, listRequests } = await createAskedFamily();

    expect(await listRequests()).toEqual([{ promptId, authorId: ann.userId }]);
    expect(await listNotificationKinds(ben)).toContain('promptRequested');
  });

  it('deletes the request when it is answered', async () => {
    const { ben, listRequests } = await createAskedFamily();

    await postAnswer(ben, 'Bread.');

    expect(await listRequests()).toEqual([]);
  });

  it('sends the asker promptRequestAnswered', async () => {
    const { ann, ben } = await createAskedFamily();

    await postAnswer(ben, 'Bread.');

    expect(await listNotificationKinds(ann)).toContain('promptRequestAnswered');
  });
});
