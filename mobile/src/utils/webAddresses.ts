/** The web address in typed or pasted text, with "https://" added if it lacks a scheme. */
export function parseWebAddress(text: string): string | undefined {
  const url = /https?:\/\/\S+/i.exec(text)?.[0] ?? `https://${text.trim()}`;
  return /^https?:\/\/[^\s/:@]+\.[^\s/:]+(:\d+)?([/?#]\S*)?$/i.test(url) ? url : undefined;
}

export function getLinkHost(link: string): string {
  return link.replace(/^https?:\/\/([^/?#]*@)?(www\.)?/i, '').replace(/[/?#].*$/, '');
}
