import type { Schemas } from '../api/types';
import type { Theme, Tone } from '../theme';
import type { IconName } from '../theme/icons';

export type JournalTemplate = Schemas['Journal']['template'];
export type JournalVisibility = Schemas['Journal']['visibility'];

export const TEMPLATE_APPEARANCES: Record<JournalTemplate, { icon: IconName; tone: Tone }> = {
  blank: { icon: 'edit-3', tone: 'primary' },
  recipe: { icon: 'coffee', tone: 'accent' },
  travelLog: { icon: 'map', tone: 'success' },
  familyHistory: { icon: 'book-open', tone: 'memorial' },
};

export const VISIBILITY_APPEARANCES: Record<JournalVisibility, { icon: IconName; tone: Tone }> = {
  private: { icon: 'lock', tone: 'neutral' },
  shared: { icon: 'users', tone: 'primary' },
  descendants: { icon: 'sunrise', tone: 'memorial' },
};

/** A webview cannot load the app's bundled fonts, so the CSS uses the system serif font. */
export function buildEditorCss({ colors, typography }: Theme, fontScale: number, placeholder: string): string {
  return `
    .ProseMirror { padding: 8px 20px 32px; color: ${colors.text}; font: calc(${typography.bookBody.fontSize}px * ${fontScale})/1.55 Georgia, serif; overflow-wrap: anywhere; }
    .ProseMirror :is(p, ul, ol, blockquote) { margin: 0.5em 0; min-height: 1.55em; }
    .ProseMirror :is(h1, h2, h3) { margin: 0.9em 0 0.3em; font-size: 1.2em; }
    .ProseMirror blockquote { padding-left: 12px; border-left: 3px solid ${colors.celebration}; }
    .ProseMirror > p:only-child:has(> .ProseMirror-trailingBreak:only-child)::before { content: ${JSON.stringify(placeholder)}; float: left; height: 0; color: ${colors.textMuted}; }
    .ProseMirror a { color: ${colors.primary}; }
    .ProseMirror img { max-width: 100%; border-radius: 10px; }
    .ProseMirror img.ProseMirror-selectednode { outline: 3px solid ${colors.primary}; }`;
}
