// Copied from backend/src/shared/relationKeys.ts by `npm run generate:api`. Do not edit.

export type RelationStep = 'parent' | 'child' | 'partner' | 'formerPartner';

/** A path is a string of these codes, from the viewer outward: "UUD" is a parent's parent's child. */
export const STEP_CODES: Record<RelationStep, string> = { parent: 'U', child: 'D', partner: 'P', formerPartner: 'F' };

export const MAX_NAMED_PATH_LENGTH = 4;

/** The relations that a composed key is built from. */
const BASIC_KEYS: Record<string, string> = {
  U: 'parent',
  D: 'child',
  P: 'partner',
  F: 'formerPartner',
  UD: 'sibling',
  UU: 'grandparent',
  DD: 'grandchild',
  UUD: 'auntOrUncle',
  UDD: 'nieceOrNephew',
  UUU: 'greatGrandparent',
  DDD: 'greatGrandchild',
  UUDD: 'cousin',
  UUUD: 'greatAuntOrUncle',
  UDDD: 'greatNieceOrNephew',
  UUUU: 'greatGreatGrandparent',
  DDDD: 'greatGreatGrandchild',
};

/** Relations by marriage. They name whole paths only, and no path through a former partner is among them. */
const MARRIAGE_KEYS: Record<string, string> = {
  PU: 'parentInLaw',
  DP: 'childInLaw',
  PUD: 'siblingInLaw',
  UDP: 'siblingInLaw',
  UP: 'stepParent',
  PD: 'stepChild',
  UPD: 'stepSibling',
};

/** The key for a path, such as "cousin", or a composed one such as "auntOrUncle.partner". */
export function getRelationKey(path: string): string {
  if (path === '') return 'self';
  if (path.length > MAX_NAMED_PATH_LENGTH) return 'relative';
  const segments = path.match(/U+D*|D+|P|F/g) ?? [];
  return MARRIAGE_KEYS[path] ?? segments.map((segment) => BASIC_KEYS[segment]).join('.');
}

/** Orders paths of equal length, the lowest first: blood, named marriage, composed, through a former partner. */
export function rankPath(path: string): number {
  if (/^U*D*$/.test(path)) return 0;
  if (path === 'P' || path in MARRIAGE_KEYS) return 1;
  return path.includes('F') ? 3 : 2;
}
