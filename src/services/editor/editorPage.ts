import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import type { RichEditorProps } from 'react-native-pell-rich-editor';
import { fontFamilies, spacing, typography, useTheme } from '@/theme';
import { fontSources } from '@/theme/fontSources';

const FONT_FAMILY = 'EditorFont';

/** A web page cannot use the app's fonts, so it is given its own copies. */
export const EDITOR_FONTS = [
  { weight: 400, source: fontSources[fontFamilies.regular] },
  { weight: 700, source: fontSources[fontFamilies.bold] },
];

export const EDITOR_OPTIONS = {
  // Pasted markup would otherwise enter the page as it is.
  pasteAsPlainText: true,
  useContainer: false,
  autoCapitalize: 'sentences',
  autoCorrect: true,
} as const;

export function useEditorStyle(): RichEditorProps['editorStyle'] {
  const { colors, textScale } = useTheme();
  const { fontScale } = useWindowDimensions();
  return useMemo(() => {
    const { fontSize, lineHeight, maxScale } = typography.lead;
    const scale = Math.min(fontScale * textScale, maxScale);
    return {
      backgroundColor: 'transparent',
      color: colors.text,
      placeholderColor: colors.secondaryText,
      contentCSSText: `
        font: ${fontSize * scale}px/${lineHeight * scale}px ${FONT_FAMILY}, system-ui;
        padding: ${spacing.md}px ${spacing.lg}px;`,
      // With plaintext, each paragraph takes its direction from its own first letter.
      cssText: `
        #content, #content :is(div, p, h3, li) { unicode-bidi: plaintext; }
        p, ul, ol { margin: 0; }
        ul, ol { padding-inline-start: 1.4em; }
        h3 { margin: 1em 0 0; font-size: inherit; }
        h3:first-child { margin: 0; }`,
    };
  }, [colors, fontScale, textScale]);
}

/** Returns a script that names pell's field for screen readers and refuses dropped markup. */
export function buildSetupScript(label: string): string {
  return `
    const field = document.getElementById('content');
    field.setAttribute('role', 'textbox');
    field.setAttribute('aria-multiline', 'true');
    field.setAttribute('aria-label', ${JSON.stringify(label)});
    field.addEventListener('drop', (event) => event.preventDefault());`;
}

export function buildFontScript(weight: number, url: string): string {
  return `document.fonts.add(new FontFace('${FONT_FAMILY}', 'url("${url}")', { weight: '${weight}' }));`;
}
