import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { EdgeFade } from '@/components/layout';
import { HStack, Icon, Text, Touchable, useToastClearance, VStack } from '@/components/ui';
import { MiniPlayer } from '@/features/meditations';
import { SyncBanner } from '@/features/status';
import { createStyleHook, sizes, spacing } from '@/theme';
import type { TabRoutes } from './routes';

const TAB_ICONS = {
  Today: 'today',
  Practice: 'leaf',
  Journal: 'book',
  Analytics: 'stats-chart',
  You: 'person',
} as const;

const MAX_BANNER_HEIGHT_RATIO = 0.35;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const windowHeight = useWindowDimensions().height;
  const updateToastClearance = useToastClearance();

  return (
    <VStack
      gap="xs"
      onLayout={updateToastClearance}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      <EdgeFade />
      {/* With large text a banner could fill the screen. */}
      <ScrollView
        alwaysBounceVertical={false}
        style={{ maxHeight: windowHeight * MAX_BANNER_HEIGHT_RATIO }}
        contentContainerStyle={{ gap: spacing.sm }}
      >
        <SyncBanner />
        <MiniPlayer />
      </ScrollView>
      <HStack role="tablist">
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const isSelected = index === state.index;
          const tone = isSelected ? 'neutral' : 'secondary';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={t(`tabs.${name}`)}
              aria-selected={isSelected}
              style={styles.tab}
              onPress={() => navigation.navigate(name)}
            >
              <Icon
                name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
                tone={tone}
                size={24}
              />
              <Text
                variant="micro"
                font={isSelected ? 'bold' : 'medium'}
                tone={tone}
                numberOfLines={1}
              >
                {t(`tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </HStack>
    </VStack>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: {
    paddingHorizontal: spacing.md,
    backgroundColor: colors.background,
  },
  tab: {
    flex: 1,
    minHeight: sizes.touchTarget + spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
}));
