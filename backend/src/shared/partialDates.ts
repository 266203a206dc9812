// A partial date is "1955-01-15", "1955-01", "1955" or "--01-15".

function splitDate(date: string): (string | undefined)[] {
  const [year, month, day] = date.replace(/^-/, '').split('-');
  return [year || undefined, month, day];
}

function countParts(date: string): number {
  return splitDate(date).filter(Boolean).length;
}

/** True when `first` is later than `second` at the precision that both have. */
export function isLaterDate(first: string, second: string): boolean {
  if (first.startsWith('--') || second.startsWith('--')) return false;
  return first.slice(0, second.length) > second.slice(0, first.length);
}

/** One date with the parts of both, or undefined if they contradict each other. */
export function combineDates(first: string | null, second: string | null): string | null | undefined {
  if (first === null || second === null) return first ?? second;
  const [firstParts, secondParts] = [splitDate(first), splitDate(second)];
  if (firstParts.some((part, index) => part && part !== (secondParts[index] ?? part))) return undefined;
  const [year = '-', month, day] = firstParts.map((part, index) => part ?? secondParts[index]);
  const isMissingLeapDay = year !== '-' && `${month}-${day}` === '02-29' && new Date(+year, 1, 29).getMonth() !== 1;
  return isMissingLeapDay ? undefined : [year, month, day].filter(Boolean).join('-');
}

/** `combineDates`, or else the date with more parts, or else `first`. */
export function selectExactDate(first: string | null, second: string | null): string | null {
  if (first === null || second === null) return first ?? second;
  return combineDates(first, second) ?? (countParts(second) > countParts(first) ? second : first);
}
