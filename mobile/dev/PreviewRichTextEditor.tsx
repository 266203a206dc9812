import { useEffect, useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import type { RichTextEditorProps, TextFormat } from '../src/services/RichTextEditor';

const SELECTORS: Record<TextFormat, string> = {
  heading: 'h1, h2, h3',
  bold: 'b, strong',
  italic: 'i, em',
  bulletList: 'ul',
  orderedList: 'ol',
  quote: 'blockquote',
};

function isFormatActive(range: Range | undefined, format: TextFormat): boolean {
  const node = range?.startContainer;
  return Boolean((node instanceof Element ? node : node?.parentElement)?.closest(SELECTORS[format]));
}

/** The browser has no webview, so the preview edits with `contentEditable`. */
export function PreviewRichTextEditor({
  ref,
  label,
  initialHtml,
  css,
  onChange,
  onSelectionChange,
}: RichTextEditorProps): ReactNode {
  const elementRef = useRef<HTMLDivElement>(null);
  const lastRange = useRef<Range>(undefined);
  const [initialContent] = useState({ __html: initialHtml });

  useEffect(() => {
    function reportSelection(): void {
      const selection = getSelection();
      if (!selection?.rangeCount || !elementRef.current?.contains(selection.anchorNode)) return;
      const range = selection.getRangeAt(0);
      lastRange.current = range;
      const activeFormats = (Object.keys(SELECTORS) as TextFormat[]).filter((format) => isFormatActive(range, format));
      onSelectionChange({ activeFormats, canSetLink: !range.collapsed });
    }
    document.addEventListener('selectionchange', reportSelection);
    return () => document.removeEventListener('selectionchange', reportSelection);
  }, [onSelectionChange]);

  function runCommand(command: string, value?: string): void {
    const range = lastRange.current;
    elementRef.current?.focus();
    if (range)
      getSelection()?.setBaseAndExtent(range.startContainer, range.startOffset, range.endContainer, range.endOffset);
    document.execCommand(command, false, value);
  }

  useImperativeHandle(ref, () => ({
    toggleFormat(format) {
      const toggleBlock = (tag: string): void =>
        runCommand('formatBlock', isFormatActive(lastRange.current, format) ? 'p' : tag);
      if (format === 'heading') toggleBlock('h2');
      else if (format === 'quote') toggleBlock('blockquote');
      else if (format === 'bulletList') runCommand('insertUnorderedList');
      else runCommand(format === 'orderedList' ? 'insertOrderedList' : format);
    },
    setLink: (url) => runCommand(url ? 'createLink' : 'unlink', url),
    insertImage: (url) => runCommand('insertImage', url),
  }));

  return (
    <div style={{ flex: 1, minHeight: 0, overflow: 'auto' }}>
      <style>{css}</style>
      <div
        ref={elementRef}
        className="ProseMirror"
        role="textbox"
        aria-label={label}
        aria-multiline
        contentEditable
        style={{ minHeight: '100%', boxSizing: 'border-box', outline: 'none' }}
        onInput={(event) => onChange(event.currentTarget.innerHTML)}
        dangerouslySetInnerHTML={initialContent}
      />
    </div>
  );
}
