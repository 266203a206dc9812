import { rm, writeFile } from 'node:fs/promises';
import { finishUpload, getUploadPath, startUpload } from '../../../src/services/media/uploads.js';
import { createVaultItem } from '../../../src/services/vault/items.js';
import type { DemoSeed } from '../demo.js';
import { loadPicture } from '../pictures.js';

const DAY_HOURS = 24;

const seedVault: DemoSeed = async ({ context, members: { emma }, runInPast }) => {
  const documents: [daysAgo: number, title: string, extension: string, bytes: Buffer][] = [
    [
      30,
      'Where the important papers are',
      'txt',
      Buffer.from('The deed and both wills are in the blue box in the study.\n'),
    ],
    [18, 'The house, for the insurers', 'jpg', await loadPicture('white-house-in-autumn')],
    [4, 'Emergency contacts', 'txt', Buffer.from('Dr Okafor: 555-0142\nNext door (Pat): 555-0177\n')],
  ];
  for (const [daysAgo, title, extension, bytes] of documents) {
    const mediaId = startUpload(context, { ownerId: emma.userId, kind: 'document', bytes: bytes.length });
    const sourcePath = getUploadPath(context, mediaId);
    await writeFile(sourcePath, bytes);
    await finishUpload(context, mediaId, sourcePath);
    await rm(sourcePath, { force: true });
    await runInPast(daysAgo * DAY_HOURS, () => createVaultItem(context, emma.userId, { title, extension, mediaId }));
  }
};

export default seedVault;
