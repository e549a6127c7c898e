import { sanitizeJournalHtml } from '@midpath/core';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { RichEditor } from 'react-native-pell-rich-editor';
import { useServices } from '../ServicesContext';
import {
  buildFontScript,
  buildSetupScript,
  EDITOR_FONTS,
  EDITOR_OPTIONS,
  useEditorStyle,
} from './editorPage';
import type { RichTextEditorProps } from './RichTextEditor';

/** pell's page has no origin, so it cannot read a file URL. */
async function installFonts(editor: RichEditor): Promise<void> {
  for (const { weight, source } of EDITOR_FONTS) {
    const { localUri } = await Asset.fromModule(source).downloadAsync();
    const base64 = await new File(String(localUri)).base64();
    editor.command(buildFontScript(weight, `data:font/ttf;base64,${base64}`));
  }
}

export function PhoneRichTextEditor({
  ref,
  label,
  placeholder,
  html,
  autoFocus,
  onChangeHtml,
  onChangeFormats,
}: RichTextEditorProps): ReactElement {
  const { crashReporter } = useServices();
  const editorStyle = useEditorStyle();
  const editorRef = useRef<RichEditor>(null);
  const [restartCount, setRestartCount] = useState(0);

  useImperativeHandle(ref, () => ({
    dismissKeyboard: () => editorRef.current?.dismissKeyboard(),
    toggleFormat(format) {
      editorRef.current?.focusContentEditor();
      editorRef.current?.sendAction(format, 'result');
    },
  }));

  function initializePage(): void {
    const editor = editorRef.current;
    if (!editor) return;
    // pell assigns this to innerHTML.
    editor.setContentHTML(sanitizeJournalHtml(html));
    editor.command(buildSetupScript(label));
    editor.registerToolbar(onChangeFormats);
    installFonts(editor).catch(crashReporter.reportError);
  }

  /** The system can end a web view's process in the background, which leaves it blank. */
  function restartPage(): void {
    setRestartCount(restartCount + 1);
  }

  return (
    <RichEditor
      key={restartCount}
      ref={editorRef}
      {...EDITOR_OPTIONS}
      placeholder={placeholder}
      initialFocus={autoFocus}
      editorStyle={editorStyle}
      // editorStyle includes the system's text size, which Android would apply a second time.
      textZoom={100}
      editorInitializedCallback={initializePage}
      onChange={onChangeHtml}
      onContentProcessDidTerminate={restartPage}
      onRenderProcessGone={restartPage}
    />
  );
}
