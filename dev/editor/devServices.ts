import { createPhoneEditorServices, type EditorServices } from '@/services/editor';
import { IS_BROWSER } from '../environment';
import { PreviewRichTextEditor } from './PreviewRichTextEditor';

export function createDevEditorServices(): EditorServices {
  return IS_BROWSER ? { RichTextEditor: PreviewRichTextEditor } : createPhoneEditorServices();
}
