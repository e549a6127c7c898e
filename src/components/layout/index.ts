export { Background } from './Background';
export { CrisisButton, HelpNowButton } from './CrisisButton';
export { MessageScreen } from './MessageScreen';
export { useListPadding, useRefreshControl } from './ScreenBody';
export { ScreenTitle } from './ScreenTitle';
export { StackScreen } from './StackScreen';
export { StepScreen } from './StepScreen';
export { TabScreen } from './TabScreen';
export { EdgeFade } from './EdgeFade';
