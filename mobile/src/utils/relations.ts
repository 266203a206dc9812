import type { TFunction } from 'i18next';

/** The word for a relation key, such as "aunt/uncle" for `auntOrUncle`. */
export function formatRelation(t: TFunction, relation: string): string {
  return t(`people.relations.${relation}`, { defaultValue: t('people.relations.relative') });
}
