import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from '@/components/ui';
import { sizes } from '@/theme';

/** A field that starts one line high, and grows as its text wraps. */
export function LineField(props: TextFieldProps): ReactElement {
  return (
    <TextField
      multiline
      isLabelHidden
      scrollEnabled={false}
      style={{ minHeight: sizes.touchTarget }}
      {...props}
    />
  );
}
