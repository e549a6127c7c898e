import type { Mailer } from '../shared/Mailer';
import type { SharingDependencies } from '.';

export const createSharingDependencies: (mailer: Mailer) => SharingDependencies = () => ({});
