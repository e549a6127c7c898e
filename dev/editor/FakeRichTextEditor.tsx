import { useImperativeHandle, type ReactElement } from 'react';
import { TextInput } from 'react-native';
import type { RichTextEditorProps } from '@/services/editor/RichTextEditor';

/** A plain field whose text is the editor's markup. It reports a toggled format as the active one. */
export function FakeRichTextEditor({
  ref,
  label,
  html,
  onChangeHtml,
  onChangeFormats,
}: RichTextEditorProps): ReactElement {
  useImperativeHandle(ref, () => ({
    dismissKeyboard: () => undefined,
    toggleFormat: (format) => onChangeFormats([format]),
  }));
  return <TextInput multiline aria-label={label} value={html} onChangeText={onChangeHtml} />;
}
