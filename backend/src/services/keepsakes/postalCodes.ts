import { ApiError } from '../../errors.js';
import type { Address } from '../../schemas/keepsakes.js';

/** ISO 3166-1 codes of the countries whose addresses commonly have no postal code. */
const COUNTRY_CODES =
  `AE AG AO AW BF BI BJ BO BS BW BZ CD CF CG CI CK CM DJ DM ER FJ GA GD GH GM GQ GY HK IE JM KI KM ML MO MR
  QA RW SB SC SL SR SS ST SY TD TG TK TL TO TV UG VU YE ZW`.split(/\s+/);

const COUNTRY_NAMES = (['long', 'short'] as const).flatMap((style) => {
  const names = new Intl.DisplayNames('en', { type: 'region', style });
  return COUNTRY_CODES.map((code) => names.of(code) ?? code);
});

const collator = new Intl.Collator('en', { sensitivity: 'base', ignorePunctuation: true });

/** `country` is free text, so any that is not known to lack postal codes needs a `postalCode`. */
export function assertHasPostalCode({ postalCode, country }: Address): void {
  if (postalCode !== '' || [...COUNTRY_NAMES, 'UAE'].some((name) => collator.compare(name, country) === 0)) return;
  throw new ApiError(400, 'POSTAL_CODE_REQUIRED', 'address.postalCode is empty, but address.country needs one.');
}
