import { describe, expect, it } from 'vitest';
import { removeMember } from '../../src/services/families/membership.js';
import { mergePeople } from '../../src/services/people/merge.js';
import { createPerson } from '../../src/services/people/profiles.js';
import { dumpRows } from '../support/demoApp.js';
import { createTestFamily } from '../support/testApp.js';

function failJobInserts(database) {
  database.connection.exec(
    `CREATE TEMP TRIGGER fail_job_insert BEFORE INSERT ON jobs BEGIN SELECT RAISE(ABORT, 'job insert failed'); END`,
  );
}

describe('a use case that is called outside a route', () => {
  it('rolls back removeMember when its last write fails', async () => {
    const { app, ann, ben, familyId } = await createTestFamily();
    const expectedRows = dumpRows(app.database);
    failJobInserts(app.database);

    expect(() => removeMember(app.context, ann.userId, familyId, ben.userId)).toThrow('job insert failed');

    expect(dumpRows(app.database)).toEqual(expectedRows);
  });

  it('rolls back mergePeople when its last write fails', async () => {
    const { app, ann, familyId } = await createTestFamily();
    const duplicatePersonId = createPerson(app.context, ann.userId, familyId, { kind: 'placeholder', name: 'Ann' });
    const expectedRows = dumpRows(app.database);
    failJobInserts(app.database);

    expect(() => mergePeople(app.context, ann.userId, ann.personId, { duplicatePersonId })).toThrow(
      'job insert failed',
    );

    expect(dumpRows(app.database)).toEqual(expectedRows);
  });
});
