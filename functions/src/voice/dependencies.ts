import type { VoiceDependencies } from '.';

export const createVoiceDependencies: () => VoiceDependencies = () => ({});
