import {
  BlockquoteBridge,
  BoldBridge,
  BridgeExtension,
  BulletListBridge,
  CoreBridge,
  CoreEditorActionType,
  editorHtml,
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
  type EditorBridge,
} from '@10play/tentap-editor';
import { useEffect, useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { createInsertPhotoScript, createSetupScript } from './editorPageScript';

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
  /** Read once. */
  onChange(html: string): void;
  onSelectionChange(selection: EditorSelection): void;
}

/** Only the markup that the server keeps, so that pasted text loses nothing more when it is saved. */
const BRIDGES = [
  ...[BoldBridge, ItalicBridge, HeadingBridge, BlockquoteBridge, HardBreakBridge, HistoryBridge],
  ...[BulletListBridge, OrderedListBridge, ListItemBridge, LinkBridge, ImageBridge],
];

/**
 * The page reads its list of bridges as it loads, and Android can run tentap's injection of the list after that. The
 * page would then ask bridges outside `BRIDGES` for their state, and throw on every state update.
 */
const PAGE_HTML = editorHtml.replace(
  '<head>',
  `<head><script>whiteListBridgeExtensions = ${JSON.stringify([...BRIDGES, CoreBridge].map(({ name }) => name))};</script>`,
);

/**
 * Sets the page up after each load, of which iOS has two, and calls `onChange` for edits only. tentap's own `onChange`
 * also fires as the editor opens, which would save a journal that nobody changed.
 */
function createPageBridge(label: string, onChange: (html: string) => void): BridgeExtension {
  let lastHtml: string | undefined;

  function reportEdit(html: string): void {
    if (html !== lastHtml) onChange(html);
    lastHtml = html;
  }

  return new BridgeExtension({
    forceName: 'page',
    onEditorMessage({ type }, editor) {
      if (type === CoreEditorActionType.EditorReady) {
        editor.injectJS(createSetupScript(label));
        void editor.getHTML().then((html) => (lastHtml = html));
      }
      if (type === CoreEditorActionType.ContentUpdate && lastHtml !== undefined) void editor.getHTML().then(reportEdit);
      return false;
    },
  });
}

/** Connects `props` to tentap's editor page, which the caller shows. */
export function useRichTextEditor({
  ref,
  label,
  initialHtml,
  css,
  onChange,
  onSelectionChange,
}: RichTextEditorProps): EditorBridge {
  const [bridgeExtensions] = useState(() => [
    ...BRIDGES,
    CoreBridge.configureCSS(css),
    createPageBridge(label, onChange),
  ]);
  const editor = useEditorBridge({
    bridgeExtensions,
    customSource: PAGE_HTML,
    initialContent: initialHtml,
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
    return {
      toggleFormat: (format) => commands[format](),
      setLink: editor.setLink,
      insertImage: (url) => editor.injectJS(createInsertPhotoScript(url)),
    };
  });

  return editor;
}

/** Tiptap in a webview. The package bundles the page, so it works offline. */
export function RichTextEditor(props: RichTextEditorProps): ReactNode {
  const editor = useRichTextEditor(props);
  // `css` already has the phone's text size, which Android would apply a second time.
  return <RichText editor={editor} aria-label={props.label} textZoom={100} />;
}
