import type { TFunction } from 'i18next';

/** The words for a relation key: "aunt/uncle" for `auntOrUncle`, "parent’s former partner" for `parent.formerPartner`. */
export function formatRelation(t: TFunction, relation: string): string {
  return relation
    .split('.')
    .map((key): string => t(`people.relations.${key}`, { defaultValue: t('people.relations.relative') }))
    .reduce((owner, word) => t('people.composedRelation', { owner, word }));
}
