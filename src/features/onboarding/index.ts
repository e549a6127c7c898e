export { CardSetupScreen } from './CardSetupScreen';
