import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EdgeFade } from '@/components/layout';
import {
  HStack,
  Icon,
  Text,
  Touchable,
  useToastClearance,
  VStack,
  type IconName,
} from '@/components/ui';
import { MiniPlayer } from '@/features/meditations';
import { SyncBanner } from '@/features/status';
import { createStyleHook, sizes, spacing } from '@/theme';
import type { TabRoutes } from './routes';

const TABS = [
  { name: 'Today', icon: 'today' },
  { name: 'Practice', icon: 'leaf' },
  { name: 'Journal', icon: 'book' },
  { name: 'Analytics', icon: 'stats-chart' },
  { name: 'You', icon: 'person' },
] as const satisfies { name: keyof TabRoutes; icon: IconName }[];

type TabNavigation = BottomTabBarProps['navigation'];

const MAX_BANNER_HEIGHT_RATIO = 0.35;

export const TabBar = memo(function TabBar({
  selectedName,
  navigation,
}: {
  selectedName: string | undefined;
  navigation: TabNavigation;
}): ReactElement {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.sm);
  return (
    <VStack gap="xs" onLayout={useToastClearance()} style={[useStyles().bar, { paddingBottom }]}>
      <Banners />
      <HStack role="tablist">
        {TABS.map((tab) => (
          <Tab
            key={tab.name}
            {...tab}
            isSelected={tab.name === selectedName}
            navigation={navigation}
          />
        ))}
      </HStack>
    </VStack>
  );
});

const Banners = memo(function Banners(): ReactElement {
  // With large text a banner could fill the screen.
  const maxHeight = useWindowDimensions().height * MAX_BANNER_HEIGHT_RATIO;
  return (
    <>
      <EdgeFade />
      <ScrollView
        alwaysBounceVertical={false}
        style={{ maxHeight }}
        contentContainerStyle={{ gap: spacing.sm }}
      >
        <SyncBanner />
        <MiniPlayer />
      </ScrollView>
    </>
  );
});

const Tab = memo(function Tab({
  name,
  icon,
  isSelected,
  navigation,
}: (typeof TABS)[number] & { isSelected: boolean; navigation: TabNavigation }): ReactElement {
  const { t } = useTranslation('common');
  const label = t(`tabs.${name}`);
  const tone = isSelected ? 'neutral' : 'secondary';
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      style={useStyles().tab}
      onPress={() => navigation.navigate(name)}
    >
      <Icon name={isSelected ? icon : `${icon}-outline`} tone={tone} size={24} />
      <Text variant="micro" font={isSelected ? 'bold' : 'medium'} tone={tone} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
});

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
