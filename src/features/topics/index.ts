export { BringToSessionButton } from './BringToSessionButton';
