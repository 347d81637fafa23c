export type VoiceAdapters = Record<never, never>;
