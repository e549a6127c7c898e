import type { Ref } from 'react';

/** The values are pell's action names. */
export type TextFormat = 'bold' | 'italic' | 'unorderedList' | 'orderedList';

export interface RichTextEditorHandle {
  toggleFormat(format: TextFormat): void;
  /** Unlike `Keyboard.dismiss`, this also closes the keyboard of the editor's web view. */
  dismissKeyboard(): void;
}

export interface RichTextEditorProps {
  ref: Ref<RichTextEditorHandle>;
  label: string;
  placeholder: string;
  /** The latest content. It is read only when the editor's page loads, which can happen again. */
  html: string;
  autoFocus: boolean;
  /** Receives the page's markup, which is not sanitised. */
  onChangeHtml: (html: string) => void;
  /** Receives the formats at the caret. Only the `TextFormat` values are of use. */
  onChangeFormats: (formats: readonly unknown[]) => void;
}
