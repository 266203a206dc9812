import type { ReactNode } from 'react';

export type RichTextEditorProps = Record<string, never>;

export function RichTextEditor(_props: RichTextEditorProps): ReactNode {
  return null;
}
