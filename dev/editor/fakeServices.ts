import type { EditorServices } from '@/services/editor';
import { FakeRichTextEditor } from './FakeRichTextEditor';

export function createFakeEditorServices(): EditorServices {
  return { RichTextEditor: FakeRichTextEditor };
}
