import { createTestFamily } from '../support/testApp.js';

export async function publishPost(member, fields = {}) {
  const { body } = await member.post(`${member.familyPath}/posts`, { text: 'Hello', audience: 'all', ...fields });
  return { ...body, path: `/api/posts/${body.id}` };
}

/** The test family, with one post by Ben. */
export async function createFamilyWithPost() {
  const family = await createTestFamily();
  return { ...family, post: await publishPost(family.ben) };
}

export async function listFeedTexts(member, query = '') {
  const { body } = await member.get(`${member.familyPath}/posts${query}`);
  return body.items.map((post) => post.text);
}

export async function listNotificationKinds(member) {
  const { body } = await member.get('/api/notifications');
  return body.items.filter(({ target }) => target.type === 'post').map(({ kind, count }) => `${kind} ${count}`);
}
