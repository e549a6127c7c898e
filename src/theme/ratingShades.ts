import { mixColors, type Colors, type Tone } from './colors';

export interface RatingShade {
  backgroundColor: string;
  /** For text on `backgroundColor`. */
  color: string;
}

/** Returns the shades of the ratings 0 to 5. They skip the middle tones, on which no text has enough contrast. */
export function listRatingShades(colors: Colors, tone: Tone): RatingShade[] {
  const { tint, fill, onFill } = colors[tone];
  return [
    { backgroundColor: colors.track, color: colors.secondaryText },
    { backgroundColor: tint, color: colors.text },
    { backgroundColor: mixColors(tint, fill, 0.17), color: colors.text },
    { backgroundColor: mixColors(tint, fill, 0.36), color: colors.text },
    { backgroundColor: fill, color: onFill },
    { backgroundColor: mixColors(fill, colors.text, 0.2), color: onFill },
  ];
}
