import { describe, expect, it } from 'vitest';
import { createFamilyWithPost, listNotificationKinds } from './support.js';

async function listCommentTexts(member, post) {
  return (await member.get(`${post.path}/comments`)).body.items.map((comment) => comment.text);
}

async function createFamilyWithComment() {
  const family = await createFamilyWithPost();
  const { body } = await family.cleo.post(`${family.post.path}/comments`, { text: 'Lovely' });
  return { ...family, commentPath: `/api/comments/${body.id}` };
}

describe('likes', () => {
  it('counts a repeated like once', async () => {
    const { ann, post } = await createFamilyWithPost();

    await ann.put(`${post.path}/like`);
    await ann.put(`${post.path}/like`);

    expect((await ann.get(post.path)).body.likerPersonIds).toEqual([ann.personId]);
  });

  it('merges the notifications of several likes', async () => {
    const { ann, ben, cleo, post } = await createFamilyWithPost();

    await ann.put(`${post.path}/like`);
    await cleo.put(`${post.path}/like`);

    expect(await listNotificationKinds(ben)).toEqual(['postLiked 2']);
  });

  it('withdraws the notification of a removed like', async () => {
    const { ann, ben, post } = await createFamilyWithPost();
    await ann.put(`${post.path}/like`);

    await ann.delete(`${post.path}/like`);

    expect(await listNotificationKinds(ben)).toEqual([]);
  });

  it('hides the like of a blocked member', async () => {
    const { app, ann, cleo, post } = await createFamilyWithPost();
    await cleo.put(`${post.path}/like`);

    app.block(cleo, ann);

    expect((await ann.get(post.path)).body.likerPersonIds).toEqual([]);
  });
});

describe('comments', () => {
  it('pages oldest first', async () => {
    const { ann, post } = await createFamilyWithComment();
    await ann.post(`${post.path}/comments`, { text: 'Agreed' });

    const firstPage = await ann.get(`${post.path}/comments?limit=1`);
    const secondPage = await ann.get(`${post.path}/comments?limit=1&cursor=${firstPage.body.nextCursor}`);

    expect([...firstPage.body.items, ...secondPage.body.items].map(({ text }) => text)).toEqual(['Lovely', 'Agreed']);
  });

  it('notifies the author and earlier commenters', async () => {
    const { ann, ben, cleo, dan, post } = await createFamilyWithComment();

    await ann.post(`${post.path}/comments`, { text: 'Agreed' });

    const newestKinds = await Promise.all(
      [ben, cleo, dan].map(async (member) => (await listNotificationKinds(member))[0]),
    );
    expect(newestKinds).toEqual(['postCommented 1', 'postAlsoCommented 1', 'postCreated 1']);
  });

  it('lets the writer edit a comment', async () => {
    const { cleo, post, commentPath } = await createFamilyWithComment();

    await cleo.patch(commentPath, { text: 'Wonderful' });

    expect(await listCommentTexts(cleo, post)).toEqual(['Wonderful']);
  });

  it('refuses an edit by anyone else', async () => {
    const { ann, commentPath } = await createFamilyWithComment();

    expect((await ann.patch(commentPath, { text: 'Awful' })).status).toBe(403);
  });

  it.each([
    ['cleo', 200],
    ['ann', 200],
    ['dan', 403],
    ['outsider', 404],
  ])('answers a deletion by %s with %i', async (name, status) => {
    const family = await createFamilyWithComment();

    expect((await family[name].delete(family.commentPath)).status).toBe(status);
  });

  it('leaves a blocked member’s comment out of the list and the count', async () => {
    const { app, ann, cleo, post } = await createFamilyWithComment();

    app.block(ann, cleo);

    expect([await listCommentTexts(ann, post), (await ann.get(post.path)).body.commentCount]).toEqual([[], 0]);
  });

  it('hides the comments from a member who was removed from the audience', async () => {
    const { ben, cleo, post } = await createFamilyWithComment();

    await ben.patch(post.path, { audience: 'selected', viewerIds: [] });

    expect((await cleo.get(`${post.path}/comments`)).status).toBe(404);
  });
});
