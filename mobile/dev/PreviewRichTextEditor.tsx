import type { EditorBridge } from '@10play/tentap-editor';
import { useEffect, type ReactNode } from 'react';
import { useRichTextEditor, type RichTextEditorProps } from '../src/services/RichTextEditor';

/** Does for an iframe what tentap's `RichText` does for a webview. The page renders once `contentInjected` is set. */
function connectPage(editor: EditorBridge, frame: HTMLIFrameElement): void {
  const page = frame.contentWindow as Window & typeof globalThis;
  const extensions = editor.bridgeExtensions ?? [];
  const style = page.document.createElement('style');
  style.textContent = extensions.map(({ extendCSS }) => extendCSS).join('\n');
  page.document.head.append(style);

  Object.assign(editor.webviewRef, {
    current: {
      postMessage: (message: string) => page.postMessage(message, '*'),
      injectJavaScript: (script: string) => page.eval(script),
      requestFocus: () => page.focus(),
    },
  });
  Object.assign(page, {
    ReactNativeWebView: {
      postMessage: (message: string) =>
        extensions.forEach((extension) => extension.onEditorMessage?.(JSON.parse(message), editor)),
    },
    bridgeExtensionConfigMap: JSON.stringify(
      Object.fromEntries(extensions.map(({ name, config }) => [name, { optionsConfig: config }])),
    ),
    initialContent: editor.initialContent,
    editable: true,
    contentInjected: true,
  });
}

/** The phone's editor page, in an iframe, because the browser has no webview. */
export function PreviewRichTextEditor(props: RichTextEditorProps): ReactNode {
  const editor = useRichTextEditor(props);
  // The screenshots change the theme and the text size of an open editor.
  useEffect(() => editor.injectCSS(props.css), [editor, props.css]);
  return (
    <iframe
      title={props.label}
      srcDoc={editor.customSource}
      onLoad={(event) => connectPage(editor, event.currentTarget)}
      style={{ flex: 1, minHeight: 0, border: 0 }}
    />
  );
}
