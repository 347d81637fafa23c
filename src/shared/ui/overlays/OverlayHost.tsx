import type { PropsWithChildren, ReactNode } from 'react';
import { Portal } from 'react-native-paper';

import { DialogHost } from './DialogHost';
import { ToastHost } from './ToastHost';

/** Renders sheets, then dialogs, then toasts above `children`. */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  return (
    <>
      <Portal.Host>{children}</Portal.Host>
      <DialogHost />
      <ToastHost />
    </>
  );
}
