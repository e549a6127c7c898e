import type { BuiltInCrisisItem } from '@midpath/core';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout';
import { IconButton, Sheet, Text, VStack } from '@/components/ui';
import { useTheme } from '@/theme';
import { CrisisContacts } from '../CrisisContacts';

/** The header is pinned, so its text grows less than the content's. */
const MAX_HEADER_TEXT_SCALE = 1.3;

interface GuideFrameProps extends ComponentProps<typeof StackScreen> {
  guide: BuiltInCrisisItem;
  onOpenContacts?: () => void;
}

/** The frame of a guide: Close, its names and the crisis line. Only the instruction is large. */
export function GuideFrame({ guide, onOpenContacts, ...props }: GuideFrameProps): ReactElement {
  const { t } = useTranslation('crisis');
  const [isContactSheetOpen, setIsContactSheetOpen] = useState(false);
  const { colors } = useTheme();

  function openContacts(): void {
    onOpenContacts?.();
    setIsContactSheetOpen(true);
  }

  return (
    <>
      <StackScreen
        backIcon="close"
        hasCrisisButton={false}
        headerCenter={
          <VStack>
            <Text variant="heading" align="center" maxScale={MAX_HEADER_TEXT_SCALE}>
              {guide.title}
            </Text>
            {guide.skillName !== guide.title && (
              <Text
                variant="caption"
                tone="secondary"
                align="center"
                maxScale={MAX_HEADER_TEXT_SCALE}
              >
                {guide.skillName}
              </Text>
            )}
          </VStack>
        }
        actions={
          <IconButton
            icon="call"
            tone="danger"
            label={t('line.directoryTitle')}
            style={{ borderWidth: 1, borderColor: colors.cardBorder, backgroundColor: colors.card }}
            onPress={openContacts}
          />
        }
        {...props}
      />
      {isContactSheetOpen && (
        <Sheet title={t('line.directoryTitle')} onClose={() => setIsContactSheetOpen(false)}>
          <CrisisContacts />
        </Sheet>
      )}
    </>
  );
}
