import { describe, expect, it } from 'vitest';
import { createTestFamily } from '../support/testApp.js';
import { uploadPhoto } from '../support/uploads.js';

describe('the log', () => {
  it('holds no token, code, signed URL or content, also when requests and jobs fail', async () => {
    const lines = [];
    const attemptedMails = [];
    const mail = {
      async send(message) {
        attemptedMails.push(message);
        throw Object.assign(new Error(`Rejected: ${message.text}`), { message: message.text, envelope: message });
      },
    };
    const overrides = { mail, logStream: { write: (line) => lines.push(line) } };
    const { app, ann, familyPath } = await createTestFamily({ overrides, config: { logLevel: 'debug' } });
    const { body: post } = await ann.post(`${familyPath}/posts`, {
      text: 'Private walrus',
      audience: 'all',
      mediaIds: [await uploadPhoto(app, ann)],
    });
    await fetch(post.media[0].url);
    await app.anonymous.post('/api/auth/codes', { email: ann.email });
    app.database.connection.exec('ALTER TABLE posts RENAME COLUMN is_memory TO renamed');

    await ann.get(`${familyPath}/posts?cursor=walrus`);

    const log = lines.join('');
    expect(log).toContain('Job failed');
    expect(log).toContain('Request failed');
    const secrets = [ann.token, ann.email, 'walrus', 'signature=', `\\n${attemptedMails[0].text.match(/^\d{6}$/m)[0]}`];
    expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
  });
});
