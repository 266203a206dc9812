export function FakeRichTextEditor() {
  return null;
}
