import { MEDITATION_LENGTHS, type MeditationLength } from '@midpath/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, OptionRow, Sheet, VStack } from '@/components/ui';

interface LengthFilterProps {
  selectedLength: MeditationLength | null;
  onChange: (changes: { length: MeditationLength | null }) => void;
}

export function LengthFilter({ selectedLength, onChange }: LengthFilterProps): ReactElement {
  const { t } = useTranslation('meditations');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Chip
        icon="hourglass-outline"
        label={t(`lengths.${selectedLength ?? 'any'}`)}
        isSelected={selectedLength !== null}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('lengths.title')} onClose={() => setIsSheetOpen(false)}>
          <VStack gap="sm">
            {[null, ...MEDITATION_LENGTHS].map((length) => (
              <OptionRow
                key={length}
                label={t(`lengths.${length ?? 'any'}`)}
                isSelected={length === selectedLength}
                onPress={() => {
                  onChange({ length });
                  setIsSheetOpen(false);
                }}
              />
            ))}
          </VStack>
        </Sheet>
      )}
    </>
  );
}
