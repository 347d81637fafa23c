import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatCount } from '@/shared/lib';
import { ActionBar, Button, Icon, Notice, Text, type IconName } from '@/shared/ui';

import type { ExportAction } from '../model/use-export-actions';

export type ExportFormat = 'pdf' | 'image';

type ExportActionBarProps = {
  format: ExportFormat;
  stopCount: number;
  /** Null until the PDF is laid out. */
  pageCount: number | null;
  imageCount: number;
  isRouting: boolean;
  isLocked: boolean;
  runningAction: ExportAction | null;
  failedAction: ExportAction | null;
  onAction: (action: ExportAction) => void;
};

type ActionDetails = { label: string; icon: IconName; progress: string; failure: string };

const ACTIONS: Record<ExportAction, ActionDetails> = {
  shareGpx: {
    label: 'GPX',
    icon: 'map-marker-path',
    progress: 'Making the GPX file…',
    failure: 'We couldn’t make the GPX file',
  },
  sharePdf: {
    label: 'Share PDF',
    icon: 'tray-arrow-up',
    progress: 'Making the PDF…',
    failure: 'We couldn’t make the PDF',
  },
  shareImages: {
    label: 'Share',
    icon: 'tray-arrow-up',
    progress: 'Making the image…',
    failure: 'We couldn’t make the image',
  },
  saveImages: {
    label: 'Save to Photos',
    icon: 'tray-arrow-down',
    progress: 'Saving to Photos…',
    failure: 'We couldn’t save to Photos',
  },
};

const FORMAT_ACTIONS: Record<ExportFormat, [secondary: ExportAction, primary: ExportAction]> = {
  pdf: ['shareGpx', 'sharePdf'],
  image: ['shareImages', 'saveImages'],
};

function describeExport({
  format,
  stopCount,
  pageCount,
  imageCount,
  isLocked,
  runningAction,
}: ExportActionBarProps): { icon: IconName; text: string } {
  const qrCodesText = formatCount(stopCount, 'QR code');
  if (runningAction) return { icon: 'timer-sand', text: ACTIONS[runningAction].progress };
  if (isLocked)
    return { icon: 'lock-outline', text: 'This is a preview. Exporting comes with Basic.' };
  if (format === 'pdf' && pageCount !== null) {
    return {
      icon: 'gesture-spread',
      text: `${formatCount(pageCount, 'page')}, ${qrCodesText}. Pinch to zoom.`,
    };
  }
  if (format === 'image' && imageCount > 1) {
    return {
      icon: 'image-multiple-outline',
      text: `Too long for one image, so it’s split into ${imageCount}.`,
    };
  }
  return {
    icon: 'qrcode-scan',
    text: `${qrCodesText}. ${stopCount === 1 ? 'It' : 'Each'} opens its stop in Google Maps.`,
  };
}

function Caption({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View aria-live="polite" className="flex-row items-center justify-center gap-1.5">
      <Icon name={icon} size={15} color="textSecondary" />
      <Text variant="caption" color="textSecondary" className="shrink">
        {text}
      </Text>
    </View>
  );
}

export function ExportActionBar(props: ExportActionBarProps): ReactNode {
  const { format, pageCount, isRouting, runningAction, failedAction, onAction } = props;
  const actions = FORMAT_ACTIONS[format];
  const isAvailable = (action: ExportAction): boolean =>
    !isRouting && (action !== 'sharePdf' || pageCount !== null);
  const caption =
    failedAction && isAvailable(failedAction) && actions.includes(failedAction) ? (
      <Notice
        tone="error"
        title={ACTIONS[failedAction].failure}
        message="Is your phone’s storage full?"
        action={{ label: 'Try again', onPress: () => onAction(failedAction) }}
      />
    ) : (
      <Caption {...describeExport(props)} />
    );
  return (
    <ActionBar caption={caption}>
      {actions.map((action, index) => (
        <Button
          key={action}
          label={ACTIONS[action].label}
          icon={ACTIONS[action].icon}
          variant={index === 0 ? 'outline' : 'primary'}
          className={index === 0 ? 'min-w-[35%]' : 'flex-1'}
          isLoading={runningAction === action}
          isDisabled={runningAction ? runningAction !== action : !isAvailable(action)}
          onPress={() => onAction(action)}
        />
      ))}
    </ActionBar>
  );
}
