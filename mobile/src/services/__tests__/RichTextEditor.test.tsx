import { CoreEditorActionType, useBridgeState, useEditorBridge } from '@10play/tentap-editor';
import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { RichTextEditor } from '../RichTextEditor';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('@10play/tentap-editor', () => ({
  ...jest.requireActual('@10play/tentap-editor'),
  RichText: 'RichText',
  useEditorBridge: jest.fn(),
  useBridgeState: jest.fn(),
}));

function renderEditor(state = {}) {
  const editor = { getHTML: jest.fn(), injectJS: jest.fn(), toggleHeading: jest.fn() };
  useEditorBridge.mockReturnValue(editor);
  useBridgeState.mockReturnValue(state);
  const props = { ref: createRef(), onChange: jest.fn(), onSelectionChange: jest.fn() };
  render(<RichTextEditor label="Text" initialHtml="<p>Saved</p>" css="" {...props} />);
  return { ...props, editor, options: useEditorBridge.mock.lastCall[0] };
}

describe('the rich-text editor', () => {
  it('calls onChange only for a content update whose HTML differs', async () => {
    const { options, editor, onChange } = renderEditor();
    async function sendPageMessage(type, html) {
      editor.getHTML.mockResolvedValue(html);
      await options.bridgeExtensions.at(-1).onEditorMessage({ type }, editor);
    }

    await sendPageMessage(CoreEditorActionType.EditorReady, '<p>Saved</p>');
    await sendPageMessage(CoreEditorActionType.ContentUpdate, '<p>Saved</p>');
    await sendPageMessage(CoreEditorActionType.ContentUpdate, '<p>Typed</p>');

    expect(onChange.mock.calls).toEqual([['<p>Typed</p>']]);
  });

  it('reports the formats at the cursor', () => {
    const { onSelectionChange } = renderEditor({
      headingLevel: 2,
      isBoldActive: false,
      isItalicActive: true,
      isLinkActive: true,
    });

    expect(onSelectionChange).toHaveBeenCalledWith({ activeFormats: ['heading', 'italic'], canSetLink: true });
  });

  it('makes headings of the second level', () => {
    const { ref, editor } = renderEditor();

    ref.current.toggleFormat('heading');

    expect(editor.toggleHeading).toHaveBeenCalledWith(2);
  });
});
