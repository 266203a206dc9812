import { randomUUID } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import { DAY_MS, getTimestamp } from '../../src/clock.js';
import { insertGuardian } from '../../src/db/repositories/guardians.js';
import { insertPerson } from '../../src/db/repositories/people.js';
import { updatePremiumUntil } from '../../src/db/repositories/users.js';
import type { CoupleStatus, PersonKind } from '../../src/schemas/people.js';
import { personChanged } from '../../src/services/families/events.js';
import { attachMedia } from '../../src/services/media/attachments.js';
import { createRelationship } from '../../src/services/people/relationships.js';
import { createDevUser, type DevUser } from '../users.js';
import { DEMO_TIME_ZONE, type Demo } from './demo.js';
import { DEMO_PASSWORD } from './logins.js';

type DemoTools = Omit<Demo, 'familyId' | 'members' | 'profileIds'>;

/** Creates the Hartleys. Walter's birthday is in five days, and Emma's was twenty days ago. */
export async function seedFamily(tools: DemoTools): Promise<Demo> {
  const { context, today } = tools;
  const passwordHash = await hash(DEMO_PASSWORD);
  const getBirthDate = (age: number, daysFromToday: number): string =>
    today.add({ days: daysFromToday }).subtract({ years: age }).toString();

  async function setPhoto(owner: DevUser, personId: string, pictureName: string): Promise<void> {
    const mediaIds = [await tools.uploadPhoto(owner, pictureName)];
    attachMedia(context, {
      userId: owner.userId,
      resource: { type: 'person', id: personId },
      mediaIds,
      allowedKinds: ['photo'],
    });
  }

  async function addMember(name: string, birthDate: string, pictureName: string, familyId?: string): Promise<DevUser> {
    const email = `${name.split(' ')[0]?.toLowerCase()}@example.com`;
    const member = createDevUser(context, {
      email,
      name,
      birthDate,
      passwordHash,
      familyId,
      familyName: 'The Hartleys',
      timeZone: DEMO_TIME_ZONE,
    });
    await setPhoto(member, member.personId, pictureName);
    return member;
  }

  const emma = await addMember('Emma Hartley', getBirthDate(41, -20), 'avatar-mother');
  const { familyId } = emma;
  const members = {
    emma,
    daniel: await addMember('Daniel Hartley', getBirthDate(43, 64), 'avatar-father', familyId),
    helen: await addMember('Helen Hartley', getBirthDate(69, 121), 'avatar-middle-aged-woman-blonde', familyId),
    walter: await addMember('Walter Hartley', getBirthDate(72, 5), 'avatar-senior-man', familyId),
    claire: await addMember('Claire Hartley', getBirthDate(36, 183), 'avatar-young-woman-red-hair', familyId),
    tom: await addMember('Tom Whitfield', getBirthDate(67, 240), 'avatar-middle-aged-man-beard', familyId),
    marcus: await addMember('Marcus Bell', getBirthDate(38, 95), 'avatar-adult-man-blazer', familyId),
  };
  const { daniel, helen, walter, claire, tom, marcus } = members;

  async function addProfile(
    name: string,
    kind: PersonKind,
    birthDate: string | null,
    pictureName: string,
    guardians: DevUser[],
  ): Promise<string> {
    const id = randomUUID();
    const deathDate = kind === 'memorial' ? today.subtract({ years: 3, days: 40 }).toString() : null;
    const createdAt = getTimestamp(context.clock);
    insertPerson(context.database, {
      id,
      familyId,
      userId: null,
      kind,
      name,
      birthDate,
      deathDate,
      isDeceased: Number(kind === 'memorial'),
      isAdmin: 0,
      createdAt,
    });
    guardians.forEach(({ userId }) => insertGuardian(context.database, { personId: id, userId }));
    context.jobs.raise(personChanged, { personId: id });
    await setPhoto(guardians[0] ?? emma, id, pictureName);
    return id;
  }

  const profileIds = {
    lily: await addProfile('Lily Hartley', 'child', getBirthDate(9, 19), 'avatar-girl', [emma, daniel]),
    noah: await addProfile('Noah Hartley', 'child', getBirthDate(6, 150), 'avatar-boy', [emma, daniel]),
    rose: await addProfile('Rose Whitfield', 'memorial', getBirthDate(96, 41), 'avatar-elderly-woman', [helen, emma]),
    biscuit: await addProfile('Biscuit', 'pet', getBirthDate(4, 77), 'dog-dachshund-on-sofa', [claire]),
    june: await addProfile('June Alvarez', 'placeholder', null, 'avatar-adult-woman-glasses', []),
  };

  const parentsAndChildren = [
    { parentIds: [profileIds.rose], childIds: [helen.personId, tom.personId] },
    { parentIds: [helen.personId, walter.personId], childIds: [emma.personId, claire.personId] },
    { parentIds: [emma.personId, daniel.personId], childIds: [profileIds.lily, profileIds.noah] },
  ];
  for (const { parentIds, childIds } of parentsAndChildren) {
    for (const fromPersonId of parentIds) {
      childIds.forEach((toPersonId) =>
        createRelationship(context, emma.userId, familyId, { type: 'parent', fromPersonId, toPersonId }),
      );
    }
  }
  const couples: [string, string, CoupleStatus][] = [
    [helen.personId, walter.personId, 'married'],
    [emma.personId, daniel.personId, 'married'],
    [claire.personId, marcus.personId, 'partnered'],
    [walter.personId, profileIds.june, 'former'],
  ];
  for (const [fromPersonId, toPersonId, coupleStatus] of couples) {
    createRelationship(context, emma.userId, familyId, { type: 'partner', fromPersonId, toPersonId, coupleStatus });
  }

  for (const { userId } of [emma, helen]) {
    updatePremiumUntil(context.database, { userId, premiumUntil: getTimestamp(context.clock, 730 * DAY_MS) });
  }
  return { ...tools, familyId, members, profileIds };
}
