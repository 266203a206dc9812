import { describe, expect, it } from 'vitest';
import { listPreviewIds } from '../../src/db/repositories/gedcomImports.js';
import { LIMITS } from '../../src/limits.js';
import { createTestFamily } from '../support/testApp.js';
import { previewFile, SMALL_FAMILY_FILE } from './support.js';

describe('a preview past LIMITS.gedcomPreviewCount', () => {
  it('replaces the oldest one of the same user', async () => {
    const { app, ann } = await createTestFamily();
    const newestFirstIds = [];

    for (let index = 0; index <= LIMITS.gedcomPreviewCount; index++) {
      newestFirstIds.unshift((await previewFile(ann, SMALL_FAMILY_FILE)).body.id);
    }

    expect(listPreviewIds(app.database, ann.userId)).toEqual(newestFirstIds.slice(0, -1));
  });
});
