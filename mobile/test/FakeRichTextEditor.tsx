import { TextInput } from 'react-native';

/** Edits the HTML as plain text. */
export function FakeRichTextEditor({ label, initialHtml, onChange }) {
  return <TextInput accessibilityLabel={label} defaultValue={initialHtml} onChangeText={onChange} />;
}
