import {
  BlockquoteBridge,
  BoldBridge,
  BulletListBridge,
  CoreBridge,
  HardBreakBridge,
  HeadingBridge,
  HistoryBridge,
  ImageBridge,
  ItalicBridge,
  LinkBridge,
  ListItemBridge,
  OrderedListBridge,
  RichText,
  useBridgeState,
  useEditorBridge,
} from '@10play/tentap-editor';
import { useEffect, useImperativeHandle, useMemo, type ReactNode, type Ref } from 'react';

export type TextFormat = 'heading' | 'bold' | 'italic' | 'bulletList' | 'orderedList' | 'quote';

export interface EditorSelection {
  activeFormats: TextFormat[];
  canSetLink: boolean;
}

export interface RichTextEditorHandle {
  toggleFormat(format: TextFormat): void;
  /** An empty `url` removes the link. */
  setLink(url: string): void;
  insertImage(url: string): void;
}

export interface RichTextEditorProps {
  ref: Ref<RichTextEditorHandle>;
  label: string;
  /** Read once. */
  initialHtml: string;
  /** Styles the document, whose root element has the class "ProseMirror". Read once. */
  css: string;
  onChange(html: string): void;
  onSelectionChange(selection: EditorSelection): void;
}

/** Only the markup that the server keeps, so that pasted text loses nothing more when it is saved. */
const BRIDGES = [
  ...[BoldBridge, ItalicBridge, HeadingBridge, BlockquoteBridge, HardBreakBridge, HistoryBridge],
  ...[BulletListBridge, OrderedListBridge, ListItemBridge, LinkBridge, ImageBridge],
];

/** Tiptap in a webview. The package bundles the page, so it works offline. */
export function RichTextEditor({
  ref,
  label,
  initialHtml,
  css,
  onChange,
  onSelectionChange,
}: RichTextEditorProps): ReactNode {
  const bridgeExtensions = useMemo(() => [...BRIDGES, CoreBridge.configureCSS(css)], [css]);
  const editor = useEditorBridge({
    bridgeExtensions,
    initialContent: initialHtml,
    onChange: () => void editor.getHTML().then(onChange),
  });
  const state = useBridgeState(editor);

  useEffect(() => {
    const formats: (TextFormat | false)[] = [
      Boolean(state.headingLevel) && 'heading',
      state.isBoldActive && 'bold',
      state.isItalicActive && 'italic',
      state.isBulletListActive && 'bulletList',
      state.isOrderedListActive && 'orderedList',
      state.isBlockquoteActive && 'quote',
    ];
    onSelectionChange({
      activeFormats: formats.filter((format) => format !== false),
      canSetLink: state.canSetLink || state.isLinkActive,
    });
  }, [state, onSelectionChange]);

  useImperativeHandle(ref, () => {
    const commands: Record<TextFormat, () => void> = {
      heading: () => editor.toggleHeading(2),
      bold: editor.toggleBold,
      italic: editor.toggleItalic,
      bulletList: editor.toggleBulletList,
      orderedList: editor.toggleOrderedList,
      quote: editor.toggleBlockquote,
    };
    return { toggleFormat: (format) => commands[format](), setLink: editor.setLink, insertImage: editor.setImage };
  });

  // `css` already has the phone's text size, which Android would apply a second time.
  return <RichText editor={editor} aria-label={label} textZoom={100} />;
}
