import type { VoiceAdapters } from '@/shared/device';

export const voiceAdapters: VoiceAdapters = {};
