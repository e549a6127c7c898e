import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  HStack,
  Icon,
  IconBadge,
  Text,
  Touchable,
  useIsRowStacked,
  VStack,
} from '@/components/ui';
import { useContactActions, useCrisisLine } from '@/features/crisis';
import { useAnnouncement, useAppNavigation } from '@/hooks';
import { createStyleHook, radii, sizes, spacing } from '@/theme';
import type { HelpLevel } from './useHelpOffer';

/** The bar cannot scroll, so its text has to leave room for the card. */
const MAX_TEXT_SCALE = 1.3;

interface HelpCardProps {
  level: HelpLevel;
  onDismiss?: () => void;
}

/** The offer of crisis help. It is announced to a screen reader, and alerts nobody. */
export function HelpCard({ level, onDismiss }: HelpCardProps): ReactElement {
  const { t } = useTranslation('today');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const emergencyNumber = useCrisisLine()?.emergencyNumber;
  const { startCall, fallbackDialog } = useContactActions();
  const isEmergency = level === 'emergency';
  const isNarrow = useIsRowStacked();
  const areButtonsBelow = isNarrow || isEmergency;
  const title = t(`help.${level}.title`);
  const message = t(`help.${level}.message`, {
    number: emergencyNumber ?? t('help.localEmergencyNumber'),
  });
  useAnnouncement(`${title}. ${message}`);

  const helpButton = (
    <Button
      isCompact
      variant={isEmergency && emergencyNumber ? 'tinted' : 'filled'}
      label={t('help.getHelp')}
      style={areButtonsBelow ? styles.wideButton : styles.inlineButton}
      onPress={() => navigation.navigate('Crisis')}
    />
  );
  return (
    <VStack
      role="region"
      aria-label={title}
      gap="sm"
      style={[styles.card, isEmergency && styles.emergencyCard]}
    >
      <HStack gap="sm" align={isEmergency ? 'flex-start' : 'center'}>
        {!isNarrow && (
          <IconBadge
            name={isEmergency ? 'medkit-outline' : 'help-buoy-outline'}
            tone={isEmergency ? 'danger' : 'info'}
            size={sizes.touchTarget - spacing.xs}
          />
        )}
        <VStack fill style={isNarrow && styles.narrowText}>
          <Text variant="heading" maxScale={MAX_TEXT_SCALE}>
            {title}
          </Text>
          <Text
            variant={isEmergency ? 'label' : 'caption'}
            font="regular"
            tone={isEmergency ? 'neutral' : 'secondary'}
            maxScale={MAX_TEXT_SCALE}
          >
            {message}
          </Text>
        </VStack>
        {!areButtonsBelow && helpButton}
        {onDismiss && (
          <Touchable
            aria-label={t('help.dismiss')}
            style={styles.dismissButton}
            onPress={onDismiss}
          >
            <Icon name="close" tone="secondary" />
          </Touchable>
        )}
      </HStack>
      {areButtonsBelow && (
        <HStack gap="sm" wrap>
          {isEmergency && emergencyNumber && (
            <Button
              isCompact
              tone="danger"
              label={t('help.call', { number: emergencyNumber })}
              style={styles.wideButton}
              onPress={() => startCall(emergencyNumber)}
            />
          )}
          {helpButton}
        </HStack>
      )}
      {fallbackDialog}
    </VStack>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    padding: spacing.md - 1,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.info.text,
    backgroundColor: colors.sheet,
    boxShadow: `0 6px 18px ${colors.shadow}`,
  },
  emergencyCard: { borderColor: colors.danger.text },
  narrowText: { paddingLeft: spacing.xs },
  inlineButton: { paddingHorizontal: spacing.md + 2 },
  wideButton: { flexGrow: 1, paddingHorizontal: spacing.md },
  dismissButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginLeft: -spacing.sm,
    marginRight: -spacing.sm - 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
