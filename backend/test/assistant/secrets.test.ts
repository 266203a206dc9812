import { describe, expect, it } from 'vitest';
import { createEvent, createTrip, createTripItem } from '../support/planning.js';
import { askWren, createHartleys } from './family.js';

const SURPRISE = {
  title: 'Surprise party',
  place: 'The Boathouse',
  audience: 'selected',
  startsAt: '2027-06-05T18:00:00Z',
  endsAt: '2027-06-05T21:00:00Z',
};

async function startDirectConversation(member, other) {
  return (await member.post(`${member.familyPath}/conversations`, { userId: other.userId })).body.id;
}

async function readThread(member) {
  const { id } = (await member.get(`${member.familyPath}/conversations`)).body.items.find(
    ({ kind }) => kind === 'family',
  );
  return (await member.get(`/api/conversations/${id}/messages`)).bytes.toString();
}

describe('Wren and secrets', () => {
  it('gives the same replies in the family conversation before and after secrets exist', async () => {
    const { emma, claire, walter, wishItem, familyPath } = await createHartleys();
    async function collectReplies() {
      const questions = [
        'what’s the next event',
        'when is the surprise party',
        'who is coming to the surprise party',
        'who is paying for the surprise party',
        'when is the party',
        'when is the surprize',
        'anything planned this week',
        'when does Claire land',
        'what’s on Walter’s wish list',
        'gift ideas for Walter',
        'who claimed the tulip bulbs',
        'what did Emma write about the telescope',
      ];
      const replies = [];
      for (const question of questions) replies.push((await askWren(emma, question)).text);
      return replies;
    }
    const repliesBefore = await collectReplies();

    await createEvent(emma, { ...SURPRISE, guestPersonIds: [claire.personId] });
    await createTripItem(claire, await createTrip(claire, [claire, emma], { isTravellersOnly: true }));
    await emma.put(`/api/wish-items/${wishItem.id}/claim`);
    await emma.post(`${familyPath}/gift-ideas`, { personId: walter.personId, title: 'Telescope' });
    await emma.post(`${familyPath}/posts`, {
      text: 'I bought the telescope',
      audience: 'selected',
      viewerIds: [claire.userId],
    });
    await emma.post(`${familyPath}/journals`, {
      title: 'Telescope',
      bodyHtml: '<p>Telescope</p>',
      visibility: 'private',
    });

    expect(await collectReplies()).toEqual(repliesBefore);
  });

  it('includes a selected-audience event in a direct conversation only when both members are guests', async () => {
    const { emma, claire, walter } = await createHartleys();
    await createEvent(emma, { ...SURPRISE, guestPersonIds: [claire.personId] });

    const guestReply = await askWren(emma, 'what’s the next event', await startDirectConversation(emma, claire));
    const outsiderReply = await askWren(emma, 'what’s the next event', await startDirectConversation(emma, walter));

    expect(guestReply.text).toContain('Surprise party');
    expect(outsiderReply.text).toContain('Summer picnic');
  });

  it('keeps a selected-guest event out of the family conversation even when every member is a guest', async () => {
    const { emma, picnic } = await createHartleys();
    await createEvent(emma, { ...SURPRISE, guestPersonIds: picnic.guests.map((guest) => guest.personId) });

    expect((await askWren(emma, 'when is the surprise party')).text).toMatch(/can’t find that/);
  });

  it('suggests no question that names a surprise', async () => {
    const { emma, familyPath } = await createHartleys();
    await createEvent(emma, SURPRISE);
    const [conversation] = (await emma.get(`${familyPath}/conversations`)).body.items;

    const response = await emma.get(`/api/conversations/${conversation.id}/assistant-suggestions`);

    expect(response.bytes.toString()).not.toContain('Surprise');
  });

  it('hides a reply from a later member once its event is for selected guests', async () => {
    const { app, emma, picnic, familyId } = await createHartleys();
    await askWren(emma, 'where is the picnic');

    await emma.patch(picnic.path, { audience: 'selected' });
    const newcomer = await app.addMember('Newcomer', { familyId });

    expect(await readThread(emma)).toContain('High Park');
    expect(await readThread(newcomer)).not.toContain('High Park');
  });

  it.each(['who is cooking for the picnic', 'when is summer'])(
    'hides the title that it proposes for "%s" once the event is for selected guests',
    async (question) => {
      const { app, emma, picnic, familyId } = await createHartleys();
      await askWren(emma, question);

      await emma.patch(picnic.path, { audience: 'selected' });
      const newcomer = await app.addMember('Newcomer', { familyId });

      expect(await readThread(emma)).toContain('Summer picnic');
      expect(await readThread(newcomer)).not.toContain('Summer picnic');
    },
  );

  it('does not repeat the title of an offer whose event has since become secret', async () => {
    const { emma, picnic } = await createHartleys();
    await askWren(emma, 'who is cooking for the picnic');

    await emma.patch(picnic.path, { audience: 'selected' });

    expect((await askWren(emma, 'yes')).text).not.toMatch(/picnic/i);
  });

  it('hides a quotation from a reader who blocked its author, undetectably for the asker', async () => {
    const { app, emma, tom, walter } = await createHartleys();
    app.block(tom, walter);

    const reply = await askWren(emma, 'what did Walter write about sailing');

    expect(reply.text).toContain('to the island');
    expect(await readThread(tom)).not.toContain('to the island');
  });

  it('answers an asker who has a block with one of the guests', async () => {
    const { app, emma, walter } = await createHartleys();
    app.block(emma, walter);

    expect((await askWren(emma, 'who is invited to the picnic')).text).toContain('Going (1): Helen.');
  });

  it('gives no confirmation code, even between travellers', async () => {
    const { emma, tom } = await createHartleys();

    const reply = await askWren(tom, 'what are my flight details', await startDirectConversation(tom, emma));

    expect(reply.text).toMatch(/AC 139/);
    expect(reply.text).not.toContain('QX7P2L');
  });
});
