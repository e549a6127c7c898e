import type { LabelSlot } from '@midpath/core';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** Taller than any label, so that one can grow away from its anchor. */
const BOX_HEIGHT = 120;

const ANCHOR_LAYOUTS = {
  top: { justifyContent: 'flex-start', marginTop: 0 },
  center: { justifyContent: 'center', marginTop: -BOX_HEIGHT / 2 },
  bottom: { justifyContent: 'flex-end', marginTop: -BOX_HEIGHT },
} as const;

interface SlotBoxProps {
  slot: Omit<LabelSlot, 'paint'>;
  /** Points per drawing unit. */
  scale: number;
  children: ReactNode;
}

/** Positions its children over a drawing. */
export function SlotBox({ slot, scale, children }: SlotBoxProps): ReactElement {
  return (
    <View
      style={{
        position: 'absolute',
        left: (slot.x - slot.width / 2) * scale,
        top: slot.y * scale,
        width: slot.width * scale,
        height: BOX_HEIGHT,
        alignItems: slot.isLeftAligned ? 'flex-start' : 'center',
        ...ANCHOR_LAYOUTS[slot.anchor ?? 'center'],
      }}
    >
      {children}
    </View>
  );
}
