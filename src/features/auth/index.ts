import type { ScreenDefinitions } from '@/hooks';
import { SignInCodeScreen } from './SignInCodeScreen';
import { SignInEmailScreen } from './SignInEmailScreen';

export { WelcomeScreen } from './WelcomeScreen';

export type AuthRoutes = {
  SignInEmail: undefined;
  SignInCode: { email: string; challengeId: string | null };
};

export const authScreens: ScreenDefinitions<AuthRoutes> = {
  SignInEmail: { getComponent: () => SignInEmailScreen },
  SignInCode: { getComponent: () => SignInCodeScreen },
};
