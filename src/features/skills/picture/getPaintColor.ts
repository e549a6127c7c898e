import type { Paint } from '@midpath/core';
import { mixColors, type Colors, type Tone } from '@/theme';

/** Returns an opaque color, so that overlapping shapes do not show through each other. */
export function getPaintColor(colors: Colors, paint: Paint, mainTone: string): string {
  const [toneName, shade] = paint.split('.');
  const tone = (toneName === 'main' ? mainTone : toneName) as Tone;
  const { fill, onFill, text } = colors[tone];
  const isNeutral = tone === 'neutral';
  const tint = isNeutral ? mixColors(colors.sheet, fill, 0.07) : colors[tone].tint;
  switch (shade) {
    case 'surface':
      return colors.sheet;
    case 'faint':
      return mixColors(colors.sheet, tint, 0.5);
    case 'tint':
      return tint;
    case 'soft':
      return mixColors(tint, fill, isNeutral ? 0.08 : 0.16);
    case 'medium':
      return mixColors(tint, fill, isNeutral ? 0.3 : 0.5);
    case 'fill':
      return fill;
    case 'onFill':
      return onFill;
    case 'text':
      return isNeutral ? colors.secondaryText : text;
    default:
      throw new RangeError(`paint must end in a known shade, received ${paint}`);
  }
}
