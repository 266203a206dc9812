import { LIMITS } from '../../limits.js';
import { countCodePoints } from '../../schemas/common.js';
import { detailFieldSchema, type DetailField, type MergedDetails, type MergeInput } from '../../schemas/merges.js';
import type { ProfileOffer } from '../../schemas/people.js';
import { combineDates, selectExactDate } from '../../shared/partialDates.js';

function joinBios(kept: string, duplicate: string): string {
  if (kept.includes(duplicate)) return kept;
  if (duplicate.includes(kept)) return duplicate;
  const joined = `${kept}\n${duplicate}`;
  return countCodePoints(joined) <= LIMITS.bioLength ? joined : kept;
}

/** Fills the blanks of `kept`, takes the more exact of two dates and joins two bios, unless `sources` names a side. */
export function mergeDetails(
  kept: MergedDetails,
  duplicate: MergedDetails,
  sources: MergeInput['sources'] = {},
): MergedDetails {
  const sides = { kept, duplicate };
  const chosenEntries = detailFieldSchema.options.flatMap((field) => {
    const value = sources[field] && sides[sources[field]][field];
    return value ? [[field, value] as const] : [];
  });
  return {
    name: kept.name,
    calledName: kept.calledName ?? duplicate.calledName,
    birthDate: selectExactDate(kept.birthDate, duplicate.birthDate),
    deathDate: selectExactDate(kept.deathDate, duplicate.deathDate),
    bio: joinBios(kept.bio, duplicate.bio),
    photo: kept.photo ?? duplicate.photo,
    ...Object.fromEntries(chosenEntries),
  };
}

/** The values of `duplicate` that would add to those of `kept` or correct them. The other fields are null. */
export function selectNewDetails(kept: MergedDetails, duplicate: MergedDetails): Pick<ProfileOffer, DetailField> {
  const selectIfNew = (current: string | null, value: string | null): string | null =>
    value === current ? null : value;
  const selectDate = (field: 'birthDate' | 'deathDate'): string | null =>
    selectIfNew(kept[field], combineDates(kept[field], duplicate[field]) ?? duplicate[field]);
  return {
    name: selectIfNew(kept.name, duplicate.name),
    calledName: selectIfNew(kept.calledName, duplicate.calledName),
    birthDate: selectDate('birthDate'),
    deathDate: selectDate('deathDate'),
    bio: kept.bio.includes(duplicate.bio) ? null : duplicate.bio,
    photo: duplicate.photo?.id === kept.photo?.id ? null : duplicate.photo,
  };
}
