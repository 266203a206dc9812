import { html, type Html } from './html.js';

const ICON_PATHS = {
  gift: 'M20 12v10H4V12M2 7h20v5H2zM12 22V7M12 7H7.5a2.5 2.5 0 010-5C11 2 12 7 12 7zM12 7h4.5a2.5 2.5 0 000-5C13 2 12 7 12 7z',
  heart: 'M12 21C7 17 2 13.5 2 8.5A5.3 5.3 0 0112 6a5.3 5.3 0 0110 2.5c0 5-5 8.5-10 12.5z',
  check: 'M20 6L9 17l-5-5',
  mail: 'M3 5h18v14H3zM3 6l9 7 9-7',
  image: 'M3 4h18v16H3zM3 17l6-6 5 5 3-3 4 4M16 8.5v.1',
  microphone: 'M9 5a3 3 0 016 0v6a3 3 0 01-6 0zM5 11a7 7 0 0014 0M12 18v4',
  video: 'M2 6h13v12H2zM15 10l7-4v12l-7-4',
  lock: 'M4 11h16v10H4zM8 11V7a4 4 0 018 0v4',
  alert: 'M12 2a10 10 0 100 20 10 10 0 000-20zM12 7v6M12 16.5v.5',
};

export type EmblemName = keyof typeof ICON_PATHS;

/** Renders the icon `name` as inline SVG. */
export function renderEmblem(name: EmblemName): Html {
  return html`<svg class="emblem" viewBox="0 0 24 24" aria-hidden="true"><path d="${ICON_PATHS[name]}" /></svg>`;
}
