import { describe, expect, it } from 'vitest';
import { addManagedProfile, createEvent } from '../support/planning.js';
import { askWren, createHartleys } from './family.js';

describe('a conversation with Wren', () => {
  it('gets a reply from the assistant with a link to the screen concerned', async () => {
    const { emma, trip } = await createHartleys();

    expect(await askWren(emma, 'when does Tom land?')).toMatchObject({
      senderId: 'assistant',
      link: { target: { type: 'trip', id: trip.id }, title: 'Lake week' },
    });
  });

  it.each(['Helen', 'the first one', 'I mean helen hartley', 'Helne'])(
    'takes "%s" as the answer to "which one?"',
    async (answer) => {
      const { emma } = await createHartleys();
      await askWren(emma, 'when is my mom’s birthday?');

      expect((await askWren(emma, answer)).text).toMatch(/^Helen’s birthday is on Thursday 11 May 2028/);
    },
  );

  it('remembers which parent is "mom"', async () => {
    const { app, emma } = await createHartleys();
    await askWren(emma, 'when is my mom’s birthday?');
    await askWren(emma, 'Helen');
    await app.setTime('2027-06-03T12:00:00Z');

    expect((await askWren(emma, 'how old is mum')).text).toMatch(/^Helen is 69/);
  });

  it('asks for clarification when two people have the first name', async () => {
    const { app, emma } = await createHartleys();
    addManagedProfile(app, emma, 'Tom Baker', { birthDate: '2020-01-01' });

    expect((await askWren(emma, 'how old is Tom')).text).toMatch(
      /^Which one do you mean: Tom Whitfield or Tom Baker\?/,
    );
  });

  it('accepts a surname as the answer to a clarification', async () => {
    const { app, emma } = await createHartleys();
    addManagedProfile(app, emma, 'Tom Baker', { birthDate: '2020-01-01' });
    await askWren(emma, 'how old is Tom');

    expect((await askWren(emma, 'Baker')).text).toMatch(/^Tom is 7/);
  });

  it('asks which of two events is meant', async () => {
    const { emma } = await createHartleys();
    await createEvent(emma, { title: 'School picnic', place: 'The field' });

    expect((await askWren(emma, 'where is the picnic')).text).toMatch(/Summer picnic or School picnic\?/);
    expect((await askWren(emma, 'the school one')).text).toMatch(/at The field/);
  });

  it('treats a new question after "which one?" as a new question', async () => {
    const { emma } = await createHartleys();
    await askWren(emma, 'how old is dad');

    expect((await askWren(emma, 'where is Helen staying')).text).toMatch(/Pine Cabin/);
  });

  it.each([
    ['when is Tom’s birthday', 'where is he staying?', /^Tom is staying/],
    ['how old is Tom', 'and Lily?', /^Lily is 8/],
    ['how old is my sister', 'what about Lily', /^Lily is 8/],
    ['who are Helen’s children', 'how old are they', /^Emma is 41.*\nClaire is 35/],
    ['how old is Lily', 'how is Tom related to her', /^Tom is Lily’s great-aunt/],
    ['how old is Lily', 'how is Tom related to his sister', /^Tom is Helen’s sibling/],
    ['when is the recital', 'who is coming?', /^Lily’s piano recital/],
  ])('follows "%s" with "%s"', async (question, followUp, expectedPattern) => {
    const { emma } = await createHartleys();
    await askWren(emma, question);

    expect((await askWren(emma, followUp)).text).toMatch(expectedPattern);
  });

  it.each([
    ['where was Helen born', /^Helen’s birthday is/],
    ['how old is Lila', /^Lily is 8/],
    ['when is summer', /^Summer picnic is on/],
  ])('asks before it answers anything for "%s", and takes "yes"', async (question, expectedPattern) => {
    const { emma } = await createHartleys();

    expect((await askWren(emma, question)).text).toMatch(/\?$/);
    expect((await askWren(emma, 'Yes please')).text).toMatch(expectedPattern);
  });

  it('says that "grandpa" was the only grandparent to choose from', async () => {
    const { emma } = await createHartleys();

    expect((await askWren(emma, 'when was grandpa born')).text).toMatch(
      /\nRose is the only grandparent that the family tree has for you\.$/,
    );
  });

  it('keeps the person reference of "and…?" across a clarification', async () => {
    const { emma } = await createHartleys();
    await askWren(emma, 'how old is Tom');
    await askWren(emma, 'and dad?');

    expect((await askWren(emma, 'Walter')).text).toMatch(/^Walter is 71/);
  });

  it('does not resolve "he" from an earlier reply when the message names another person', async () => {
    const { emma } = await createHartleys();
    await askWren(emma, 'how old is Tom');

    expect((await askWren(emma, 'I’m seeing Tom’s boss later, how old is he?')).text).toMatch(/not sure who you mean/);
  });

  it('reads a conversation state that has the fields of version 1.0.0', async () => {
    const { app, emma, helen, walter, tom } = await createHartleys();
    await askWren(emma, 'help');
    const options = [helen, walter].map(({ personId, name }) => ({ id: personId, label: name }));
    const clarification = { key: `mother:${emma.personId}`, options };
    const state = {
      askedAt: app.clock.now().toISOString(),
      text: 'how old is mum',
      choices: {},
      clarification,
      personId: tom.personId,
    };
    app.database.run('UPDATE assistant_states SET state = :state', { state: JSON.stringify(state) });

    expect((await askWren(emma, 'Helen')).text).toMatch(/^Helen is 69/);
  });

  it('finds a person among the many ancestors of an imported tree', async () => {
    const { app, emma } = await createHartleys();
    for (let index = 0; index < 600; index++)
      addManagedProfile(app, emma, `Ancestor ${index}`, { kind: 'placeholder' });
    addManagedProfile(app, emma, 'Ebenezer Whitfield', { kind: 'placeholder', isDeceased: 1, birthDate: '1820' });

    expect((await askWren(emma, 'when was Ebenezer Whitfield born')).text).toMatch(/^Ebenezer was born in 1820/);
  });

  it('can answer each of its suggested questions', async () => {
    const { emma, familyPath } = await createHartleys();
    const [conversation] = (await emma.get(`${familyPath}/conversations`)).body.items;
    const { items } = (await emma.get(`/api/conversations/${conversation.id}/assistant-suggestions`)).body;
    const replies = [];

    for (const suggestion of items)
      replies.push((await askWren(emma, suggestion)).text.split(/[ \n]/).slice(0, 2).join(' '));

    expect(replies).toEqual(['The next', 'Summer picnic', 'Walter’s wish', 'Try asking', 'I’m Wren,']);
  });
});
