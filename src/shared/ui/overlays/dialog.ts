import { create } from 'zustand';

import type { ButtonVariant } from '../controls/Button';

type DialogOptions<Value extends string> = {
  title: string;
  message: string;
  actions: { value: Value; label: string; variant?: ButtonVariant }[];
  cancelLabel?: string;
};

type OpenDialog = DialogOptions<string> & { close: (value: string | null) => void };

/** The first dialog is the visible one. */
export const useDialogStore = create<{ dialogs: OpenDialog[] }>(() => ({ dialogs: [] }));

/** Resolves to the chosen action's value, or to null when the dialog is cancelled. */
export function showDialog<const Value extends string>(
  options: DialogOptions<Value>,
): Promise<Value | null> {
  return new Promise((resolve) => {
    const dialog: OpenDialog = {
      ...options,
      close: (value) => {
        useDialogStore.setState(({ dialogs }) => ({
          dialogs: dialogs.filter((other) => other !== dialog),
        }));
        resolve(value as Value | null);
      },
    };
    useDialogStore.setState(({ dialogs }) => ({ dialogs: [...dialogs, dialog] }));
  });
}

type ConfirmOptions = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

export async function confirmAction({
  confirmLabel,
  isDestructive,
  ...options
}: ConfirmOptions): Promise<boolean> {
  const variant = isDestructive ? 'destructive' : 'primary';
  return (
    (await showDialog({
      ...options,
      actions: [{ value: 'confirm', label: confirmLabel, variant }],
    })) !== null
  );
}
