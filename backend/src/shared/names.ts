export interface NamedSubject {
  name: string;
  calledName?: string | null;
  kind?: string;
}

const TITLE_PATTERN = /^(mr|mrs|ms|mx|miss|dr|prof|rev|revd|fr|sir|dame|capt|col|lt|sgt)\.?$/i;

/** The first word of `name` that is no title. A title and one word, as in "Mrs Tate", stay together. */
function getFirstName(name: string): string {
  const words = name.trim().split(/\s+/);
  const index = words.findIndex((word) => !TITLE_PATTERN.test(word));
  return index < 0 || index === words.length - 1 ? words.join(' ') : (words[index] as string);
}

/** `calledName` if it is set, and otherwise a pet's whole `name` or a person's first name. */
export function getCalledName({ name, calledName, kind }: NamedSubject): string {
  return calledName || (kind === 'pet' ? name : getFirstName(name));
}
