import Ionicons from '@expo/vector-icons/Ionicons';
import { render, screen } from '@testing-library/react-native';
import { createThemes, darkColors, lightColors, ThemeContext } from '@/theme';
import { EMOTIONS, getDrawing, LESSON_PICTURES } from '@content/lessons';
import { RIGHT_NOW_RULES } from '@content/rightNow';
import { getPaintColor } from '../picture/getPaintColor';
import { PictureCard } from '../picture/PictureCard';

const PICTURES = Object.values(LESSON_PICTURES);

function renderWiseMind(textScale) {
  render(
    <ThemeContext value={createThemes(textScale).light}>
      <PictureCard picture={LESSON_PICTURES['wise-mind']} />
    </ThemeContext>,
  );
}

it('names only existing icons in the content', () => {
  const iconNames = [
    ...PICTURES.flatMap(({ icons }) => icons),
    ...[...EMOTIONS, ...RIGHT_NOW_RULES.flatMap(({ options }) => options)].map(({ icon }) => icon),
  ];

  expect(iconNames.filter((name) => !(name in Ionicons.glyphMap))).toEqual([]);
});

it.each([
  ['light', lightColors],
  ['dark', darkColors],
])('resolves every paint to an opaque color in the %s theme', (_scheme, colors) => {
  const paintColors = PICTURES.flatMap(({ drawingId, tone }) => {
    const { shapes, iconSlots, labelSlots } = getDrawing(drawingId);
    return [...shapes, ...iconSlots, ...labelSlots]
      .flatMap(({ fill, stroke, paint }) => [fill, stroke, paint].filter(Boolean))
      .map((paint) => getPaintColor(colors, paint, tone));
  });

  expect(paintColors.filter((color) => !/^#[\da-f]{6}$/i.test(color))).toEqual([]);
});

it('exposes the description as the name of the image', () => {
  renderWiseMind(1);

  expect(screen.getByRole('img')).toHaveAccessibleName(LESSON_PICTURES['wise-mind'].description);
});

it('has no legend at the default text size', () => {
  renderWiseMind(1);

  expect(screen.queryByText('1')).toBeNull();
});

it('numbers a label in the drawing and in the legend when text is large', () => {
  renderWiseMind(3);

  expect(screen.getAllByText('1')).toHaveLength(2);
});
