/** `accent` marks urges, `emotion` emotions, `info` mood and links, `success` skills, and `danger` crisis and deletion. */
export type Tone = 'neutral' | 'accent' | 'emotion' | 'info' | 'success' | 'danger';

export interface ToneColors {
  fill: string;
  onFill: string;
  text: string;
  tint: string;
}

export interface Colors extends Record<Tone, ToneColors> {
  backgroundTop: string;
  background: string;
  card: string;
  cardBorder: string;
  sheet: string;
  text: string;
  secondaryText: string;
  track: string;
  separator: string;
  scrim: string;
  shadow: string;
}

export const lightColors: Colors = {
  backgroundTop: '#FBE3DF',
  background: '#E6EAEE',
  card: 'rgba(255, 255, 255, 0.72)',
  cardBorder: 'rgba(255, 255, 255, 0.9)',
  sheet: '#F2F4F7',
  text: '#14171A',
  secondaryText: '#525A63',
  track: 'rgba(20, 23, 26, 0.07)',
  separator: 'rgba(20, 23, 26, 0.16)',
  scrim: 'rgba(20, 23, 26, 0.5)',
  shadow: 'rgba(60, 84, 130, 0.08)',
  neutral: { fill: '#14171A', onFill: '#FFFFFF', text: '#14171A', tint: 'rgba(20, 23, 26, 0.07)' },
  accent: { fill: '#C2460A', onFill: '#FFFFFF', text: '#A63C06', tint: '#FCE9DE' },
  emotion: { fill: '#6141B8', onFill: '#FFFFFF', text: '#6141B8', tint: '#E9E3F9' },
  info: { fill: '#2F55B8', onFill: '#FFFFFF', text: '#2F55B8', tint: '#DFE7FA' },
  success: { fill: '#1C6B45', onFill: '#FFFFFF', text: '#1C6B45', tint: '#DCF0E4' },
  danger: { fill: '#B3261E', onFill: '#FFFFFF', text: '#B3261E', tint: '#FBE0DD' },
};

export const darkColors: Colors = {
  backgroundTop: '#24201F',
  background: '#141719',
  card: '#20242A',
  cardBorder: 'rgba(255, 255, 255, 0.08)',
  sheet: '#1E2226',
  text: '#EDF0F3',
  secondaryText: '#A4AAB2',
  track: 'rgba(255, 255, 255, 0.07)',
  separator: 'rgba(255, 255, 255, 0.16)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  shadow: 'rgba(0, 0, 0, 0.24)',
  neutral: {
    fill: '#EDF0F3',
    onFill: '#14171A',
    text: '#EDF0F3',
    tint: 'rgba(255, 255, 255, 0.07)',
  },
  accent: { fill: '#F08A52', onFill: '#1D0E05', text: '#F7A070', tint: '#3A2A21' },
  emotion: { fill: '#B9A5F5', onFill: '#14171A', text: '#B9A5F5', tint: '#2F2947' },
  info: { fill: '#93AEF5', onFill: '#14171A', text: '#93AEF5', tint: '#242E47' },
  success: { fill: '#7FD3A5', onFill: '#14171A', text: '#7FD3A5', tint: '#1D3328' },
  danger: { fill: '#F59A92', onFill: '#14171A', text: '#F59A92', tint: '#3F2423' },
};

/** Returns the colour at `ratio`, from 0 to 1, between two `#RRGGBB` colours. */
export function mixColors(startColor: string, endColor: string, ratio: number): string {
  const channels = [1, 3, 5].map((index) => {
    const start = parseInt(startColor.slice(index, index + 2), 16);
    const end = parseInt(endColor.slice(index, index + 2), 16);
    return Math.round(start + (end - start) * ratio)
      .toString(16)
      .padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

/** Artwork is the same in both themes. */
export const artworkPalettes = {
  sunrise: { highlight: '#FDBE96', body: '#F27F42', halo: '#7C9BF2' },
  sky: { highlight: '#CFDCFC', body: '#6F91EE', halo: '#F6A97E' },
  meadow: { highlight: '#C9EFD8', body: '#4DB584', halo: '#86A6F4' },
  dusk: { highlight: '#D5C8F7', body: '#7A68CE', halo: '#F2A08C' },
  rose: { highlight: '#FDD5D2', body: '#EE8C98', halo: '#F7C37F' },
  sand: { highlight: '#FDEBC4', body: '#EBB257', halo: '#7CC7A6' },
};

export type ArtworkPalette = keyof typeof artworkPalettes;

export const ON_ARTWORK_COLOR = '#FFFFFF';
