import { PhoneRichTextEditor } from './PhoneRichTextEditor';
import type { EditorServices } from './RichTextEditor';

export type * from './RichTextEditor';

export function createPhoneEditorServices(): EditorServices {
  return { RichTextEditor: PhoneRichTextEditor };
}
