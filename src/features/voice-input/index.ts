export { useVoiceInput, type VoiceInput } from './model/use-voice-input';
export { ListeningPanel } from './ui/ListeningPanel';
export { MicrophoneButton } from './ui/MicrophoneButton';
export { VoiceSearchButton } from './ui/VoiceSearchButton';
