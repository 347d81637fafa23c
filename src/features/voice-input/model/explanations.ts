import { Linking } from 'react-native';

import { confirmAction, showDialog, showToast } from '@/shared/ui';

export async function explainDeniedPermission(): Promise<void> {
  const opensSettings = await confirmAction({
    title: 'The microphone is off',
    message: 'To talk to Saltbush, allow the microphone in Settings. You can still type.',
    confirmLabel: 'Open Settings',
    cancelLabel: 'Not now',
  });
  if (opensSettings) await Linking.openSettings();
}

export async function explainMissingRecogniser(downloadModel?: () => Promise<void>): Promise<void> {
  const title = 'Voice input is off';
  if (!downloadModel) {
    const message =
      'This phone can’t turn Australian English into text by itself, and our speech service isn’t available. You can still type.';
    await showDialog({ title, message, actions: [], cancelLabel: 'OK' });
    return;
  }
  const message =
    'This phone needs the Australian English speech pack. It then works with no signal.';
  if (await confirmAction({ title, message, confirmLabel: 'Download', cancelLabel: 'Not now' })) {
    await downloadModel().catch(() =>
      showToast({ message: 'The speech pack didn’t download. Check your signal.', isError: true }),
    );
  }
}
