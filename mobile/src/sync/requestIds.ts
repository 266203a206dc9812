/** The path's values other than `familyId`, in the order of the request. */
export function listPathIds({ path }: { path?: object }): string[] {
  return Object.entries(path ?? {})
    .filter(([name]) => name !== 'familyId')
    .map(([, value]) => String(value));
}

/** True if `value`, or any value nested in it, equals `id`. */
export function containsId(value: unknown, id: string): boolean {
  if (typeof value !== 'object' || value === null) return value === id;
  return Object.values(value).some((nestedValue) => containsId(nestedValue, id));
}

/** Copies JSON data, with each string that is a key of `replacements` replaced by its value. */
export function replaceIds<Value>(data: Value, replacements: Record<string, string>): Value {
  return JSON.parse(JSON.stringify(data), (_key, value: unknown) =>
    typeof value === 'string' && Object.hasOwn(replacements, value) ? replacements[value] : value,
  );
}
