import { sanitizeJournalHtml } from '@midpath/core';
import { Asset } from 'expo-asset';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  type ReactElement,
} from 'react';
import { createHTML } from 'react-native-pell-rich-editor';
import type { RichTextEditorProps } from '@/services/editor/RichTextEditor';
import {
  buildFontScript,
  buildSetupScript,
  EDITOR_FONTS,
  EDITOR_OPTIONS,
  useEditorStyle,
} from '@/services/editor/editorPage';

/** Runs pell's own page in an iframe, because react-native-webview has no browser implementation. */
export function PreviewRichTextEditor({
  ref,
  label,
  placeholder,
  html,
  autoFocus,
  onChangeHtml,
  onChangeFormats,
}: RichTextEditorProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const editorStyle = useEditorStyle();
  const page = useMemo(() => createHTML({ ...EDITOR_OPTIONS, ...editorStyle }), [editorStyle]);

  function sendAction(type: string, name: string, data?: string): void {
    frameRef.current?.contentWindow?.postMessage(JSON.stringify({ type, name, data }));
  }

  function initializePage(): void {
    sendAction('content', 'setHtml', sanitizeJournalHtml(html));
    sendAction('content', 'setPlaceholder', placeholder);
    sendAction('content', 'command', buildSetupScript(label));
    for (const { weight, source } of EDITOR_FONTS)
      sendAction('content', 'command', buildFontScript(weight, Asset.fromModule(source).uri));
    if (autoFocus) sendAction('content', 'focus');
  }

  const handleMessage = useEffectEvent((event: MessageEvent<string>) => {
    if (event.source !== frameRef.current?.contentWindow) return;
    const { type, data } = JSON.parse(event.data);
    if (type === 'CONTENT_CHANGE') onChangeHtml(data);
    if (type === 'SELECTION_CHANGE') onChangeFormats(data);
  });

  useEffect(() => {
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  useImperativeHandle(ref, () => ({
    dismissKeyboard: () => sendAction('content', 'blur'),
    toggleFormat: (format) => sendAction(format, 'result'),
  }));

  return (
    <iframe
      ref={frameRef}
      title={label}
      srcDoc={page}
      onLoad={initializePage}
      style={{ flex: 1, width: '100%', minHeight: 0, border: 0 }}
    />
  );
}
