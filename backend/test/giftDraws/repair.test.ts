import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { listMatches } from '../../src/db/repositories/giftDraws.js';
import { recordChanges } from '../support/changes.js';
import { createExchange, createFixedDraw, expectDerangement, revealReceiverId } from '../support/giftDraws.js';
import { addManagedProfile, listNotificationKinds, purgeTestAccount, setRsvp } from '../support/planning.js';
import { createTestFamily } from '../support/testApp.js';

/** Ann hosts. Each of the givers gives to the next. */
async function createCycle(selectGivers = ({ ann, ben, cleo, dan }) => [ann, ben, cleo, dan]) {
  const family = await createTestFamily();
  const givers = selectGivers(family);
  const pairs = givers.map((giver, index) => [giver, givers[(index + 1) % givers.length]]);
  return { ...family, event: await createFixedDraw(family.app, family.ann, pairs) };
}

const selectThree = ({ ann, ben, cleo }) => [ann, ben, cleo];
const removeGiver = (host, event, giver) => host.delete(`${event.path}/draw/participants/${giver.personId}`);

describe.each([
  ['leaves the family', ({ cleo }) => cleo.delete(`${cleo.familyPath}/members/${cleo.userId}`)],
  ['is uninvited', ({ ann, cleo, event }) => ann.patch(event.path, { guestPersonIds: { remove: [cleo.personId] } })],
  ['deletes their account', ({ app, cleo }) => purgeTestAccount(app, cleo)],
])('when a giver %s', (_description, removeCleo) => {
  it('assigns their receiver to their giver', async () => {
    const cycle = await createCycle();

    await removeCleo(cycle);

    expect(await revealReceiverId(cycle.ben, cycle.event)).toBe(cycle.dan.personId);
  });

  it('notifies their giver and the host', async () => {
    const cycle = await createCycle();

    await removeCleo(cycle);

    expect(await listNotificationKinds(cycle.ben)).toContain('giftMatchChanged');
    expect(await listNotificationKinds(cycle.ann)).toContain('giftGiverRemoved');
  });
});

describe('removing givers', () => {
  it('keeps a derangement when two are uninvited at once', async () => {
    const { ann, ben, cleo, dan, event } = await createCycle(({ app, ann, ben, cleo, dan }) => [
      ann,
      ben,
      addManagedProfile(app, cleo, 'Lily'),
      cleo,
      dan,
    ]);

    await ann.patch(event.path, { guestPersonIds: { remove: [cleo.personId] } });

    await expectDerangement([ann, ben, dan], event);
  });

  it('keeps the draw when every remaining giver loses their receiver', async () => {
    const { app, ann, ben, cleo } = await createTestFamily();
    const [lily, max, noah] = ['Lily', 'Max', 'Noah'].map((name) => addManagedProfile(app, ann, name));
    const givers = [ann, lily, ben, max, cleo, noah];
    const pairs = givers.map((giver, index) => [giver, givers[(index + 1) % givers.length]]);
    const event = await createFixedDraw(app, ann, pairs);

    await ann.patch(event.path, { guestPersonIds: { remove: [lily.personId, max.personId, noah.personId] } });

    await expectDerangement([ann, ben, cleo], event);
  });

  it('leaves a derangement of the remaining givers, or no draw if fewer than three remain', async () => {
    const { app, ann } = await createTestFamily();
    const children = Array.from({ length: 7 }, (_item, index) => addManagedProfile(app, ann, `Child ${index}`));
    const personIds = children.map(({ personId }) => personId);

    const property = fc.asyncProperty(fc.subarray(personIds, { minLength: 1 }), async (remove) => {
      const event = await createExchange(ann, children);
      await ann.post(`${event.path}/draw`);

      await ann.patch(event.path, { guestPersonIds: { remove } });

      const remainingIds = personIds.filter((id) => !remove.includes(id)).sort();
      const expectedIds = remainingIds.length < 3 ? [] : remainingIds;
      const matches = listMatches(app.database, event.id);
      expect(matches.map(({ giverId }) => giverId).sort()).toEqual(expectedIds);
      expect(matches.map(({ receiverId }) => receiverId).sort()).toEqual(expectedIds);
      expect(matches.filter(({ giverId, receiverId }) => giverId === receiverId)).toEqual([]);
    });
    await fc.assert(property, { seed: 19, numRuns: 25 });
  });

  it('notifies a giver whom a host removes', async () => {
    const { ann, cleo, event } = await createCycle();

    await removeGiver(ann, event, cleo);

    expect(await listNotificationKinds(cleo)).toContain('ownGiftGiverRemoved');
  });

  it('replaces giftDrawDone with giftDrawCancelled when one of three is removed', async () => {
    const { ann, ben, cleo, event } = await createCycle(selectThree);

    await removeGiver(ann, event, cleo);

    expect((await listNotificationKinds(ben)).filter((kind) => kind.startsWith('gift'))).toEqual(['giftDrawCancelled']);
  });

  it('lets the host draw again after a reveal when one of three is removed', async () => {
    const { ann, ben, cleo, dan, event } = await createCycle(selectThree);
    await revealReceiverId(ben, event);
    await setRsvp(cleo, event, 'no');
    await removeGiver(ann, event, cleo);
    await setRsvp(dan, event, 'yes');

    await ann.post(`${event.path}/draw`);

    await expectDerangement([ann, ben, dan], event);
  });
});

describe('adding a giver', () => {
  it('sends them giftDrawJoined and not giftMatchChanged', async () => {
    const { ann, dan, event } = await createCycle(selectThree);
    await setRsvp(dan, event, 'yes');

    await ann.put(`${event.path}/draw/participants/${dan.personId}`);

    expect(await listNotificationKinds(dan)).toEqual(['giftDrawJoined', 'eventInvited']);
  });
});

describe('a child whose guardian is not invited', () => {
  async function createExchangeWithChild() {
    const { app, ann, ben, cleo, dan } = await createTestFamily();
    const child = addManagedProfile(app, dan, 'Lily');
    const event = await createExchange(ann, [ann, ben, cleo, child]);
    await ann.patch(event.path, { guestPersonIds: { remove: [dan.personId] } });
    return { ann, child, event };
  }

  it('is in the host’s guestIdsWithoutGuardian', async () => {
    const { ann, child, event } = await createExchangeWithChild();

    expect((await ann.get(event.path)).body.guestIdsWithoutGuardian).toEqual([child.personId]);
  });

  it('makes runDraw answer GUARDIAN_NOT_INVITED', async () => {
    const { ann, event } = await createExchangeWithChild();

    expect((await ann.post(`${event.path}/draw`)).body.code).toBe('GUARDIAN_NOT_INVITED');
  });

  it('is left out through excludedPersonIds', async () => {
    const { ann, child, event } = await createExchangeWithChild();

    const { body } = await ann.post(`${event.path}/draw`, { excludedPersonIds: [child.personId] });

    expect(body.draw.participantIds).toHaveLength(3);
  });
});

describe('resource:changed for a draw', () => {
  it('reaches a giver after a dropout', async () => {
    const { app, ann, ben, cleo, event } = await createCycle();
    const listChanges = recordChanges(app);

    await removeGiver(ann, event, cleo);

    expect(listChanges(ben)).toContainEqual(expect.objectContaining({ type: 'event', id: event.id }));
  });

  it('reaches only the giver and the hosts after a first reveal', async () => {
    const { app, ann, ben, cleo, dan, event } = await createCycle();
    const listChanges = recordChanges(app);

    await revealReceiverId(ben, event);

    expect([ann, ben, cleo, dan].map((member) => listChanges(member).length)).toEqual([1, 1, 0, 0]);
  });

  it('does not reach a host after the reveal of a changed match', async () => {
    const { app, ann, ben, cleo, event } = await createCycle();
    await revealReceiverId(ben, event);
    await removeGiver(ann, event, cleo);
    const listChanges = recordChanges(app);

    await revealReceiverId(ben, event);

    expect(listChanges(ann)).toEqual([]);
  });
});
