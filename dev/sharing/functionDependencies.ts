import type { Mailer } from '../../functions/src/shared/Mailer';
import type { SharingDependencies } from '../../functions/src/sharing';

export const createDevSharingDependencies: (mailer: Mailer) => SharingDependencies = () => ({});
