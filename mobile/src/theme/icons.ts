import type Feather from '@expo/vector-icons/Feather';

/** The solid shapes that Feather lacks, on its 24-point grid. */
export const DRAWN_PATHS = {
  paw: 'M12 11c3 0 6.5 4.5 6.5 7.2 0 3.3-4 2-6.5 2s-6.5 1.3-6.5-2C5.5 15.5 9 11 12 11zM8.7 2.5a2.3 3.2 0 100 6.4 2.3 3.2 0 000-6.4zm6.6 0a2.3 3.2 0 100 6.4 2.3 3.2 0 000-6.4zM3.3 8a2.1 2.8 0 100 5.6 2.1 2.8 0 000-5.6zm17.4 0a2.1 2.8 0 100 5.6 2.1 2.8 0 000-5.6z',
  tree: 'M8 1h8v8h-3v2h7v4h3v8h-8v-8h3v-2H6v2h3v8H1v-8h3v-4h7V9H8zM10 3v4h4V3zM3 17v4h4v-4zM17 17v4h4v-4z',
  'heart-filled': 'M12 21.5C7 17.5 1.5 13.5 1.5 8.3A5.6 5.6 0 0112 5.7a5.6 5.6 0 0110.5 2.6c0 5.2-5.5 9.2-10.5 13.2z',
  'star-filled': 'M12 1.5l3.3 6.7 7.3 1-5.3 5.2 1.3 7.3L12 18.2l-6.6 3.5 1.3-7.3-5.3-5.2 7.3-1z',
  'stop-filled': 'M7 4h10a3 3 0 013 3v10a3 3 0 01-3 3H7a3 3 0 01-3-3V7a3 3 0 013-3z',
  'play-filled': 'M7 3.5l14 8.5-14 8.5z',
};

export type IconName = keyof typeof Feather.glyphMap | keyof typeof DRAWN_PATHS;
