import { useState, type ReactNode } from 'react';

import { findCoordinates, PlacePickerSheet } from '@/entities/place';
import type { Coordinates } from '@/shared/api';
import { formatCoordinates } from '@/shared/lib';
import { getBounds, MapView } from '@/shared/map';
import { ActionBar, Button, Chip, Header, Notice, Screen } from '@/shared/ui';

type PinScreenProps = {
  position: Coordinates | null;
  isOffLand: boolean;
  onPositionChange: (position: Coordinates) => void;
  onConfirm: () => void;
  onBack: () => void;
};

function PinNotice({ position, isOffLand }: PinScreenProps): ReactNode {
  if (!position) {
    return (
      <Notice
        tone="neutral"
        icon="gesture-tap"
        title="Tap the map to drop a pin"
        message="There now? Use the location button."
      />
    );
  }
  return (
    <Notice
      tone={isOffLand ? 'error' : 'success'}
      icon={isOffLand ? 'map-marker-alert-outline' : 'map-marker-check-outline'}
      title={formatCoordinates(position)}
      message={
        isOffLand ? 'Move the pin onto Australian land.' : 'Zoom in and tap to fine-tune it.'
      }
    />
  );
}

export function PinScreen(props: PinScreenProps): ReactNode {
  const { position, onPositionChange } = props;
  const [centre, setCentre] = useState(position);
  const [isSearching, setIsSearching] = useState(false);

  function centreMap(newCentre: Coordinates): void {
    setCentre(newCentre);
    setIsSearching(false);
  }

  function renderCoordinatesButton(text: string): ReactNode {
    const coordinates = findCoordinates(text);
    if (!coordinates) return null;
    return (
      <Button
        label={`Put the pin at ${formatCoordinates(coordinates)}`}
        variant="tonal"
        size="medium"
        className="mx-4"
        onPress={() => {
          onPositionChange(coordinates);
          centreMap(coordinates);
        }}
      />
    );
  }

  return (
    <Screen>
      <Header title="Where’s the spot?" onBack={props.onBack} />
      <MapView
        overlay={{ droppedPin: position }}
        focus={getBounds(centre ? [centre] : [])}
        locationButton={{ fallbackStates: [], onLocate: onPositionChange }}
        controls={
          <Chip isFloating icon="magnify" label="Jump to" onPress={() => setIsSearching(true)} />
        }
        onPress={onPositionChange}
        onLongPress={onPositionChange}
      />
      <ActionBar caption={<PinNotice {...props} />}>
        <Button
          label="Use this pin"
          className="flex-1"
          isDisabled={!position || props.isOffLand}
          onPress={props.onConfirm}
        />
      </ActionBar>
      <PlacePickerSheet
        isOpen={isSearching}
        title="Jump to"
        subtitle="A nearby place, coordinates or a map link"
        renderTextContent={renderCoordinatesButton}
        onSelect={centreMap}
        onClose={() => setIsSearching(false)}
      />
    </Screen>
  );
}
