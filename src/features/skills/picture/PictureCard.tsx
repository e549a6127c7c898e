import { DRAWING_WIDTH, type Paint, type Picture } from '@midpath/core';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Card, Icon, type IconName } from '@/components/ui';
import { radii, spacing, useTheme } from '@/theme';
import { getDrawing } from '@content/lessons';
import { getPaintColor } from './getPaintColor';
import { getLegendKey, Legend, SlotLabel } from './PictureLabels';
import { SlotBox } from './SlotBox';

/** The screen's gutter and the card's border. */
const HORIZONTAL_INSET = spacing.lg + 1;
/** A slot has room for text up to this much larger, relative to its drawing. */
const MAX_INLINE_TEXT_RATIO = 1.1;
const DOT_SPACING_RATIO = 2.4;

/** Draws a lesson's picture. Labels that would outgrow their slots move to a legend below it. */
export const PictureCard = memo(function PictureCard({
  picture,
}: {
  picture: Picture;
}): ReactElement {
  const { colors, textScale } = useTheme();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const { labels, icons, description } = picture;
  const { height, shapes, iconSlots, labelSlots } = getDrawing(picture.drawingId);
  const width = windowWidth - 2 * HORIZONTAL_INSET;
  const scale = width / DRAWING_WIDTH;
  const hasLegend = (fontScale * textScale) / scale > MAX_INLINE_TEXT_RATIO;

  function getColor(paint: Paint | undefined): string {
    return paint ? getPaintColor(colors, paint, picture.tone) : 'none';
  }

  return (
    <Card accessible role="img" aria-label={description} style={{ padding: 0 }}>
      <View style={{ borderRadius: radii.card - 1, overflow: 'hidden' }}>
        <Svg width={width} height={height * scale} viewBox={`0 0 ${DRAWING_WIDTH} ${height}`}>
          {shapes.map(({ path, fill, stroke, strokeWidth = 0, isDotted }, index) => (
            <Path
              key={index}
              d={path}
              fill={getColor(fill)}
              stroke={getColor(stroke)}
              strokeWidth={strokeWidth}
              strokeLinecap="round"
              strokeLinejoin="round"
              strokeDasharray={isDotted ? `0.1 ${strokeWidth * DOT_SPACING_RATIO}` : undefined}
            />
          ))}
        </Svg>
        {iconSlots.map(({ x, y, size, paint }, index) => (
          <SlotBox key={index} slot={{ x, y, width: 2 * size }} scale={scale}>
            <Icon name={icons[index] as IconName} size={size * scale} color={getColor(paint)} />
          </SlotBox>
        ))}
        {labels.map((label, index) => {
          const slot = labelSlots[index];
          return (
            slot && (
              <SlotBox key={index} slot={slot} scale={scale}>
                <SlotLabel
                  label={label}
                  slot={slot}
                  color={getColor(slot.paint)}
                  legendKey={hasLegend ? getLegendKey(labels, label) : null}
                />
              </SlotBox>
            )
          );
        })}
        {hasLegend && <Legend labels={labels} />}
      </View>
    </Card>
  );
});
