import type { VoiceDependencies } from '../../functions/src/voice';

export const createDevVoiceDependencies: () => VoiceDependencies = () => ({});
