const listFormat = new Intl.ListFormat('en-GB');

/** "Ann, Ben and Cleo". */
export function formatList(items: string[]): string {
  return listFormat.format(items);
}

export function getFirstName(name: string): string {
  return name.trim().split(/\s+/)[0] ?? name;
}
