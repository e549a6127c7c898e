import { createSeededRandom } from '@midpath/core';
import type { ReactElement } from 'react';
import { Artwork, HStack, Icon, Text, VStack } from '@/components/ui';
import { artworkPalettes, ON_ARTWORK_COLOR, useIsLargeText, type ArtworkPalette } from '@/theme';

const PALETTES = Object.keys(artworkPalettes) as ArtworkPalette[];

interface ProviderHeadingProps {
  /** Selects the artwork, so that a provider looks the same on every screen. */
  providerId: string;
  name: string;
  details: string;
}

export function ProviderHeading({ providerId, name, details }: ProviderHeadingProps): ReactElement {
  const palette = PALETTES[Math.floor(createSeededRandom(providerId)() * PALETTES.length)];
  return (
    <HStack gap="md" style={{ flexGrow: 1, flexShrink: 1 }}>
      {!useIsLargeText() && (
        <Artwork size={60} palette={palette}>
          <Icon name="person-outline" size={20} color={ON_ARTWORK_COLOR} />
        </Artwork>
      )}
      <VStack fill>
        <Text variant="heading">{name}</Text>
        {details !== '' && (
          <Text variant="caption" tone="secondary">
            {details}
          </Text>
        )}
      </VStack>
    </HStack>
  );
}
