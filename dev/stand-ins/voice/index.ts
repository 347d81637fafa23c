import type { VoiceAdapters } from '@/shared/device';

export const browserVoiceAdapters: VoiceAdapters = {};
