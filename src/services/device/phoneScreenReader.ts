import { AccessibilityInfo } from 'react-native';
import type { ScreenReader } from './DeviceServices';

export const phoneScreenReader: ScreenReader = {
  focusElement: (element) => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
};
