import { describe, expect, it } from 'vitest';
import { createFamilyWithPost, publishPost } from '../posts/support.js';
import { recordChanges } from '../support/changes.js';
import { createTestFamily } from '../support/testApp.js';

describe('resource:changed', () => {
  it('goes to a viewer of an edited post', async () => {
    const { app, ann, ben, familyId, post } = await createFamilyWithPost();
    const listChanges = recordChanges(app);

    await ben.patch(post.path, { text: 'Edited' });

    expect(listChanges(ann)).toEqual([{ familyId, type: 'post', id: post.id }]);
  });

  it('has isRemoved for a member whom a narrowing excludes', async () => {
    const { app, ann, ben, cleo, familyId, post } = await createFamilyWithPost();
    const listChanges = recordChanges(app);

    await ben.patch(post.path, { audience: 'selected', viewerIds: { add: [cleo.userId] } });

    expect(listChanges(ann)).toEqual([{ familyId, type: 'post', id: post.id, isRemoved: true }]);
  });

  it('is never sent to a member outside a selected audience', async () => {
    const { app, ann, ben, cleo } = await createTestFamily();
    const listChanges = recordChanges(app);

    const post = await publishPost(ben, { audience: 'selected', viewerIds: [cleo.userId] });
    await cleo.put(`${post.path}/like`);
    await cleo.post(`${post.path}/comments`, { text: 'Lovely' });
    await ben.delete(post.path);

    expect([listChanges(ann).length, listChanges(cleo).length]).toEqual([0, 4]);
  });

  it('names the post as the parentId of a comment', async () => {
    const { app, ann, ben, post } = await createFamilyWithPost();
    const listChanges = recordChanges(app);

    await ben.post(`${post.path}/comments`, { text: 'Lovely' });

    expect(listChanges(ann)).toMatchObject([{ type: 'comment', parentId: post.id }]);
  });

  it('is not sent for a like by a blocked member', async () => {
    const { app, ann, cleo, post } = await createFamilyWithPost();
    app.block(ann, cleo);
    const listChanges = recordChanges(app);

    await cleo.put(`${post.path}/like`);

    expect(listChanges(ann)).toEqual([]);
  });

  it('is not sent for a write that rolls back', async () => {
    const { app, ann, ben, post } = await createFamilyWithPost();
    const listChanges = recordChanges(app);

    await ben.patch(post.path, { mediaIds: { add: ['unknown'] } });

    expect(listChanges(ann)).toEqual([]);
  });

  it('goes to both members of a block and to nobody else', async () => {
    const { app, ann, ben, cleo } = await createTestFamily();
    const listChanges = recordChanges(app);

    await ann.put(`/api/blocks/${ben.userId}`);

    expect([ann, ben, cleo].map((member) => listChanges(member).length)).toEqual([1, 1, 0]);
  });

  it('has isRemoved for the family of a removed member', async () => {
    const { app, ann, ben, familyId, familyPath } = await createTestFamily();
    const listChanges = recordChanges(app);

    await ann.delete(`${familyPath}/members/${ben.userId}`);

    expect(listChanges(ben)).toContainEqual({ familyId, type: 'family', id: familyId, isRemoved: true });
  });
});
