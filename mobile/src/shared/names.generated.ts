// Copied from backend/src/shared/names.ts by `npm run generate:api`. Do not edit.

export function getFirstName(name: string): string {
  return name.trim().split(/\s+/)[0] ?? name;
}
