import { render, screen } from '@testing-library/react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import { KeyboardPaddedView } from '../editor/KeyboardPaddedView';

// The library reports an open keyboard as a negative translation.
it.each([
  [0, 16],
  [-336, 344],
])(
  'with a keyboard translation of %i, pads its content by %i without a layout event',
  (translation, expectedPadding) => {
    useReanimatedKeyboardAnimation.mockReturnValue({ height: { value: translation } });

    render(<KeyboardPaddedView />);

    expect(screen.root).toHaveStyle({ paddingBottom: expectedPadding });
  },
);
