import { isFamilyMember } from '../access/conditions.js';
import { IS_PERSON_VISIBLE, IS_PROFILE_OFFER_VISIBLE } from '../access/people.js';
import type { ResourceDefinitions } from './definition.js';
import { FAMILY_NAME, selectPersonName } from './fragments.js';

export const PERSON_RESOURCES = {
  person: {
    table: 'people',
    scope: { familyId: 'people.family_id' },
    parentId: null,
    visibility: IS_PERSON_VISIBLE,
    blockedAuthorId: null,
    previewText: null,
    search: {
      groupIndex: 0,
      columns: `people.id AS targetId, name AS title, '' AS text, people.id AS personId, NULL AS date`,
      direction: 'ASC',
    },
    report: {
      authorId: 'coalesce(people.user_id, people.former_user_id)',
      authorName: 'people.name',
      texts: ['bio'],
      type: `iif(people.user_id IS NULL, 'profile', 'person')`,
    },
    archive: {
      profiles: {
        condition: `user_id = :userId OR former_user_id = :userId OR (added_by = :userId AND user_id IS NULL AND former_user_id IS NULL)
          OR id IN (SELECT person_id FROM guardians WHERE user_id = :userId)`,
        access: IS_PERSON_VISIBLE,
        columns: `name AS title, bio AS text, called_name AS calledName, kind, birth_date AS born, death_date AS died,
          is_deceased AND death_date IS NULL AS isDeceased, ${FAMILY_NAME}`,
      },
      relationships: {
        table: 'relationships',
        condition: 'created_by = :userId',
        access: isFamilyMember('relationships.family_id'),
        columns: `type AS relationshipType, ${selectPersonName('from_person_id')} AS fromName, ${selectPersonName('to_person_id')} AS toName,
      couple_status AS status`,
      },
    },
    mediaTrigger: 'people_detach_media',
  },
  profileOffer: {
    table: 'profile_offers',
    scope: { familyId: '(SELECT family_id FROM people WHERE people.id = profile_offers.person_id)' },
    parentId: 'profile_offers.person_id',
    visibility: IS_PROFILE_OFFER_VISIBLE,
    blockedAuthorId: null,
    previewText: null,
    search: null,
    report: null,
    archive: null,
    mediaTrigger: 'profile_offers_detach_media',
  },
} satisfies ResourceDefinitions;
