import { describe, expect, it } from 'vitest';
import { getCalledName } from '../../src/shared/names.js';
import { createTestFamily } from '../support/testApp.js';
import { createProfile } from './support.js';

async function askWren(member, text) {
  const [{ id }] = (await member.get(`${member.familyPath}/conversations`)).body.items;
  await member.post(`/api/conversations/${id}/messages`, { text: `@Wren ${text}` });
  return (await member.get(`/api/conversations/${id}/messages`)).body.items[0].text;
}

describe('getCalledName', () => {
  it.each([
    [{ name: 'Walter Tate' }, 'Walter'],
    [{ name: 'Dr. Walter Tate' }, 'Walter'],
    [{ name: 'Mrs Tate' }, 'Mrs Tate'],
    [{ name: 'Mr Whiskers the Third', kind: 'pet' }, 'Mr Whiskers the Third'],
    [{ name: 'Mary Ann Tate', calledName: 'Mary Ann' }, 'Mary Ann'],
  ])('maps %j to %s', (person, expectedName) => {
    expect(getCalledName(person)).toBe(expectedName);
  });
});

describe('calledName', () => {
  it('is used in the assistant entry of a card', async () => {
    const { ann, familyPath } = await createTestFamily();
    await createProfile(ann, 'Christopher Tate', 'child', { calledName: 'Kit', birthDate: '2020-06-04' });

    const [card] = (await ann.get(`${familyPath}/cards`)).body.items;

    expect((await ann.get(`/api/cards/${card.id}`)).body.entries[0].text).toContain('Kit');
  });

  it('is recognized and used by the assistant', async () => {
    const { ann } = await createTestFamily();
    await createProfile(ann, 'Margaret Tate', 'child', { calledName: 'Peggy', birthDate: '2020-09-04' });

    expect(await askWren(ann, 'when is Peggy’s birthday?')).toMatch(/Peggy.*September/);
  });
});
