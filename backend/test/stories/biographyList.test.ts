import { describe, expect, it } from 'vitest';
import { createProfile } from '../people/support.js';
import { createTestFamily } from '../support/testApp.js';

async function addAnswer(member, subjectPersonId, promptId = 'school-walk') {
  return (await member.post(`${member.familyPath}/answers`, { promptId, subjectPersonId, text: 'Two miles.' })).body.id;
}

async function fetchAnswerCounts(member) {
  const { items } = (await member.get(`${member.familyPath}/biographies`)).body;
  return Object.fromEntries(items.map(({ person, answerCount }) => [person.name, answerCount]));
}

describe('the list of biographies', () => {
  it('counts the answers of every author except a blocked one', async () => {
    const { app, ann, ben, cleo } = await createTestFamily();
    await addAnswer(ann, ann.personId);
    await addAnswer(ann, ann.personId, 'childhood-kitchen');
    await addAnswer(ben, ann.personId);

    app.block(cleo, ben);

    expect([await fetchAnswerCounts(ann), await fetchAnswerCounts(cleo)]).toEqual([{ Ann: 3 }, { Ann: 2 }]);
  });

  it('drops a person whose last answer was deleted', async () => {
    const { ann } = await createTestFamily();
    const answerId = await addAnswer(ann, ann.personId);

    await ann.delete(`/api/answers/${answerId}`);

    expect(await fetchAnswerCounts(ann)).toEqual({});
  });

  it('adds up the answers about two people who were merged', async () => {
    const { ann } = await createTestFamily();
    const keptId = await createProfile(ann, 'Gran', 'memorial');
    const duplicatePersonId = await createProfile(ann, 'Granny', 'memorial');
    await addAnswer(ann, keptId);
    await addAnswer(ann, duplicatePersonId);

    await ann.post(`/api/people/${keptId}/merge`, { duplicatePersonId });

    expect(await fetchAnswerCounts(ann)).toEqual({ Gran: 2 });
  });
});
