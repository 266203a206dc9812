/** Returns the URL in `text`, prefixed with "https://" if it has no scheme. */
export function parseWebAddress(text: string): string | undefined {
  const url = /https?:\/\/\S+/i.exec(text)?.[0] ?? `https://${text.trim()}`;
  return /^https?:\/\/[^\s/:@]+\.[^\s/:]+(:\d+)?([/?#]\S*)?$/i.test(url) ? url : undefined;
}

export function getLinkHost(link: string): string {
  return link.replace(/^https?:\/\/([^/?#]*@)?(www\.)?/i, '').replace(/[/?#].*$/, '');
}
