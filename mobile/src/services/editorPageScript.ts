/**
 * Runs in tentap's page, where Tiptap exposes its editor on the root element. The page is prebuilt, so it takes no
 * further extension. This is text because Hermes keeps no function source.
 *
 * A photo is a block node: with no paragraph after it the caret has no position there, and input replaces it while it
 * is selected.
 */
const PHOTO_HANDLING_SCRIPT = `
  const isPhoto = (node) => node?.type.name === 'image';

  function appendTrailingParagraph() {
    const { doc, schema, tr } = editor.state;
    if (!isPhoto(doc.lastChild)) return;
    tr.insert(doc.content.size, schema.nodes.paragraph.create());
    editor.view.dispatch(tr.setMeta('addToHistory', false).setMeta('preventUpdate', true));
  }

  function moveCaretPastSelectedPhoto() {
    const { node, to, $to } = editor.state.selection;
    if (!isPhoto(node)) return;
    if (!$to.nodeAfter?.isTextblock) editor.commands.insertContentAt(to, { type: 'paragraph' });
    editor.commands.setTextSelection(to + 1);
  }

  appendTrailingParagraph();
  editor.on('update', appendTrailingParagraph);
  // The capture phase runs before ProseMirror's handlers. Deleting a selected photo stays possible.
  for (const type of ['keypress', 'compositionstart', 'paste', 'beforeinput']) {
    document.addEventListener(
      type,
      (event) => event.inputType?.startsWith('delete') || moveCaretPastSelectedPhoto(),
      true,
    );
  }

  window.insertPhoto = (src) => {
    moveCaretPastSelectedPhoto();
    editor.chain().focus().setImage({ src }).run();
    moveCaretPastSelectedPhoto();
  };
`;

/** Inject it once the page reports `EditorReady`. `label` becomes the text box's accessible name. */
export function createSetupScript(label: string): string {
  return `{
    const { editor } = document.querySelector('.ProseMirror');
    editor.view.dom.setAttribute('aria-label', ${JSON.stringify(label)});
    ${PHOTO_HANDLING_SCRIPT}
  } true;`;
}

/** Inserts the photo at the caret, or after a selected photo, and moves the caret past it. */
export function createInsertPhotoScript(url: string): string {
  return `window.insertPhoto(${JSON.stringify(url)}); true;`;
}
