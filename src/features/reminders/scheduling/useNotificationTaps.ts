import type { NotificationData } from '@midpath/core';
import { useEffect, useEffectEvent } from 'react';
import { useAppNavigation } from '@/hooks';
import { useServices } from '@/services';

/** Returns to a screen that is already in the stack, instead of opening it twice. */
const NAVIGATE_OPTIONS = { pop: true };

/** Opens the screen that a tapped notification is about. */
export function useNotificationTaps(): void {
  const { notificationCenter, clock } = useServices();
  const navigation = useAppNavigation();

  const openScreen = useEffectEvent(({ type, affirmationId }: NotificationData) => {
    switch (type) {
      case 'diary':
        return navigation.navigate(
          'Home',
          { screen: 'Today', params: { reminderTappedAt: clock.getNow() } },
          NAVIGATE_OPTIONS,
        );
      case 'meditation':
        return navigation.navigate('Meditations', undefined, NAVIGATE_OPTIONS);
      case 'affirmation':
        return navigation.navigate('Affirmations', { affirmationId }, NAVIGATE_OPTIONS);
      case 'homework':
        return navigation.navigate('Home', { screen: 'Practice' }, NAVIGATE_OPTIONS);
      case 'agenda':
        return navigation.navigate('WeekGrid', undefined, NAVIGATE_OPTIONS);
      case 'custom':
        return navigation.navigate('Reminders', undefined, NAVIGATE_OPTIONS);
    }
  });

  useEffect(() => notificationCenter.observeTaps((data) => openScreen(data)), [notificationCenter]);
}
