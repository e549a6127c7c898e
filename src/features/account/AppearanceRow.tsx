import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, OptionRow, Sheet, VStack } from '@/components/ui';
import { updatePreferences, useAppDispatch, useAppSelector } from '@/store';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function AppearanceRow(): ReactElement {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const currentAppearance = useAppSelector((state) => state.preferences.appearance);
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <ListRow
        icon="contrast-outline"
        title={t('appearance.title')}
        value={t(`appearance.${currentAppearance}`)}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <Sheet title={t('appearance.title')} onClose={() => setIsChoosing(false)}>
          <VStack role="radiogroup" gap="sm">
            {APPEARANCES.map((appearance) => (
              <OptionRow
                key={appearance}
                label={t(`appearance.${appearance}`)}
                isSelected={appearance === currentAppearance}
                onPress={() => dispatch(updatePreferences({ appearance }))}
              />
            ))}
          </VStack>
        </Sheet>
      )}
    </>
  );
}
