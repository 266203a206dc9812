import { createPost } from '../../../src/services/posts/posts.js';
import type { DemoSeed } from '../demo.js';

const seedPosts: DemoSeed = async ({ context, familyId, members, uploadPhoto, runInPast }) => {
  const { claire } = members;
  const mediaIds = [await uploadPhoto(claire, 'dog-dachshund-on-sofa')];
  const post = { text: 'Biscuit has claimed the good cushion again.', mediaIds, viewerIds: [], isMemory: false };
  await runInPast(2, () => createPost(context, claire.userId, familyId, { ...post, audience: 'all' }));
};

export default seedPosts;
