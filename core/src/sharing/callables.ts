export type SharingCallables = Record<never, never>;
