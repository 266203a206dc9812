import type { ReactNode } from 'react';
import type { RichTextEditorProps } from '../src/services/RichTextEditor';

export function PreviewRichTextEditor(_props: RichTextEditorProps): ReactNode {
  return null;
}
