import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import type { Preferences } from '@/shared/preferences';
import { ListGroup, ListRow, SegmentedControl, SwitchRow, type IconName } from '@/shared/ui';

const UNIT_OPTIONS = [
  { value: 'metric', label: 'Kilometres, °C' },
  { value: 'imperial', label: 'Miles, °F' },
] as const;

const THEME_OPTIONS = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

function ControlRow({
  children,
  ...rowProps
}: PropsWithChildren<{ icon: IconName; title: string }>): ReactNode {
  return (
    <View>
      <ListRow {...rowProps} />
      <View className="-mt-1 px-4 pb-4">{children}</View>
    </View>
  );
}

type PreferencesGroupProps = {
  preferences: Preferences;
  onChange: (changes: Partial<Preferences>) => void;
};

export function PreferencesGroup({ preferences, onChange }: PreferencesGroupProps): ReactNode {
  return (
    <ListGroup title="Preferences">
      <ControlRow icon="ruler" title="Units">
        <SegmentedControl
          label="Units"
          options={UNIT_OPTIONS}
          value={preferences.units}
          onChange={(units) => onChange({ units })}
        />
      </ControlRow>
      <ControlRow icon="theme-light-dark" title="Theme">
        <SegmentedControl
          label="Theme"
          options={THEME_OPTIONS}
          value={preferences.theme}
          onChange={(theme) => onChange({ theme })}
        />
      </ControlRow>
      <SwitchRow
        icon="volume-high"
        title="Voice replies"
        subtitle="The guide reads its answers aloud"
        isOn={preferences.isVoiceReplyEnabled}
        onChange={(isVoiceReplyEnabled) => onChange({ isVoiceReplyEnabled })}
      />
    </ListGroup>
  );
}
