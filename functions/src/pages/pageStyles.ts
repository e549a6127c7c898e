import { darkColors, lightColors, type Colors } from '@/theme/colors';
import { radii, sizes, spacing } from '@/theme/metrics';

/** Each page serves these itself, so that opening it tells no font host. */
export const FONT_MODULES: ReadonlyMap<unknown, string> = new Map([
  ['regular', '@expo-google-fonts/dm-sans/400Regular/DMSans_400Regular.ttf'],
  ['semibold', '@expo-google-fonts/dm-sans/600SemiBold/DMSans_600SemiBold.ttf'],
  ['bold', '@expo-google-fonts/dm-sans/700Bold/DMSans_700Bold.ttf'],
  [
    'serif',
    '@expo-google-fonts/instrument-serif/400Regular_Italic/InstrumentSerif_400Regular_Italic.ttf',
  ],
]);

function declareColors(colors: Colors): string {
  return `:root { --top: ${colors.backgroundTop}; --background: ${colors.background}; --card: ${colors.card};
  --border: ${colors.cardBorder}; --shadow: ${colors.shadow}; --text: ${colors.text};
  --secondary: ${colors.secondaryText}; --track: ${colors.track}; --separator: ${colors.separator};
  --on-fill: ${colors.neutral.onFill}; --accent: ${colors.accent.fill}; --link: ${colors.info.text};
  --danger: ${colors.danger.fill}; }`;
}

export const PAGE_STYLES = `
@font-face { font-family: Sans; font-weight: 400; font-display: swap; src: url(?font=regular); }
@font-face { font-family: Sans; font-weight: 600; font-display: swap; src: url(?font=semibold); }
@font-face { font-family: Sans; font-weight: 700; font-display: swap; src: url(?font=bold); }
@font-face { font-family: Display; font-style: italic; font-display: swap; src: url(?font=serif); }
${declareColors(lightColors)}
@media (prefers-color-scheme: dark) { ${declareColors(darkColors)} }
* { box-sizing: border-box; margin: 0; }
html { color-scheme: light dark; }
body { min-height: 100vh; padding: ${spacing.xxl}px ${spacing.lg}px; color: var(--text); overflow-wrap: anywhere;
  font: 1rem/1.4 Sans, system-ui, sans-serif;
  background: linear-gradient(var(--top), var(--background) 360px); }
main, section, form { display: grid; gap: ${spacing.md}px; }
main { max-width: 36rem; margin: auto; }
header { padding: 0 ${spacing.xs}px ${spacing.xs}px; }
header div { display: flex; align-items: center; gap: ${spacing.sm}px; margin-bottom: ${spacing.xl}px; font-weight: 600; }
h1 { margin-bottom: ${spacing.xs}px; font-size: 1.875rem; line-height: 1.2; letter-spacing: -0.027em; }
h1 em { font: italic 400 1.14em/1 Display, Georgia, serif; }
h2 { font-size: 1.0625rem; font-weight: 600; }
p, small { color: var(--secondary); }
section, form { padding: ${spacing.lg}px; border: 1px solid var(--border); border-radius: ${radii.card}px;
  background: var(--card); box-shadow: 0 6px 20px var(--shadow); }
section p { margin-top: ${spacing.xs}px; white-space: pre-line; }
section > div + div { padding-top: ${spacing.md}px; border-top: 2px dotted var(--separator); }
label { display: grid; gap: ${spacing.sm}px; }
label, button, a { font-weight: 600; }
input, button { width: 100%; min-height: ${sizes.button}px; padding: 0 ${spacing.lg}px; border: 0;
  font-family: inherit; font-size: 1.0625rem; }
input { border-radius: ${radii.control}px; color: inherit; background: var(--track); }
input[name=code] { font-size: 1.375rem; font-weight: 600; letter-spacing: 0.25em; text-align: center;
  text-transform: uppercase; }
button { border-radius: ${radii.pill}px; color: var(--on-fill); background: var(--text); cursor: pointer; }
button:active, a:active { opacity: 0.7; }
button.danger { background: var(--danger); }
a { justify-self: center; padding: ${spacing.md}px; color: var(--link); text-decoration: none; }
:focus-visible { outline: 2px solid var(--link); outline-offset: 1px; }
[role=alert] { color: var(--danger); }`;
