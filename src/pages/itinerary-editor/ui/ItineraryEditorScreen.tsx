import { useEffect, useRef, useState, type ReactNode } from 'react';

import { listStates, type Timeline, type UndoState } from '@/entities/itinerary';
import type { Coordinates } from '@/shared/api';
import { FontScaleLimit, Screen, useBackHandler, useHasLargeText } from '@/shared/ui';
import { MapSheet, type MapSheetHandle, type SheetSnapPoint } from '@/widgets/map-sheet';
import { DayPills, useRouteOverlay } from '@/widgets/route-overview';

import { getDefaultDestination } from '../model/destination';
import type { PageActions } from '../model/editor-actions';
import { useEditorState } from '../model/use-editor-state';
import type { ReplanState } from '../model/use-replan';
import { EditorFooter } from './EditorFooter';
import { EditorHeader } from './EditorHeader';
import { ListFooter } from './list/ListFooter';
import { ListNotices } from './list/ListNotices';
import { StopList } from './list/StopList';
import { MapActions } from './MapActions';
import { PinDropPrompt } from './PinDropPrompt';
import { EditorSheets } from './sheets/EditorSheets';

type ItineraryEditorScreenProps = {
  timeline: Timeline;
  undoState: UndoState;
  replanState: ReplanState;
  isDraft: boolean;
  isOffline: boolean;
  actions: PageActions;
};

export function ItineraryEditorScreen(props: ItineraryEditorScreenProps): ReactNode {
  const { timeline, undoState, replanState, isDraft, isOffline } = props;
  const { itinerary } = timeline;
  const dayCount = itinerary.days.length;
  const { actions, sheet, dayIndex, pinDestination } = useEditorState(props.actions, dayCount);
  const overlay = useRouteOverlay(timeline, dayIndex);
  const mapSheetRef = useRef<MapSheetHandle>(null);
  const [snapPoint, setSnapPoint] = useState<SheetSnapPoint>('half');
  const [showsFuel, setShowsFuel] = useState(false);
  const hasLargeText = useHasLargeText();
  const destination = pinDestination ?? getDefaultDestination(itinerary, dayIndex);
  const isDroppingPin = pinDestination !== null;

  useBackHandler(isDroppingPin, actions.endPinDrop);
  useEffect(() => {
    if (!isDroppingPin) return;
    const mapSheet = mapSheetRef.current;
    mapSheet?.snapTo('collapsed');
    return () => mapSheet?.snapTo('half');
  }, [isDroppingPin]);

  function dropPin(position: Coordinates): void {
    actions.endPinDrop();
    actions.openSheet({ kind: 'customLocation', destination, position });
  }

  function openPinSheet(pinId: string): void {
    const isStop = timeline.stops.some(({ stop }) => stop.id === pinId);
    actions.endPinDrop();
    actions.openSheet(
      isStop ? { kind: 'stop', stopId: pinId } : { kind: 'fuelStop', placeId: pinId, dayIndex },
    );
  }

  function addDay(): void {
    if (actions.addDay() && dayIndex !== null) actions.selectDay(dayCount);
  }

  return (
    <Screen isFullBleed>
      <MapSheet
        ref={mapSheetRef}
        map={{
          overlay,
          // A new plan or another selected day refits the map. Other edits leave a panned map alone.
          focusKey: `${dayIndex}-${itinerary.planRequest?.seed}`,
          locationButton: { fallbackStates: listStates(itinerary) },
          onPinPress: openPinSheet,
          onPress: isDroppingPin ? dropPin : undefined,
          onLongPress: dropPin,
        }}
        fuelToggle={{ isOn: showsFuel, onToggle: () => setShowsFuel(!showsFuel) }}
        header={
          <DayPills
            dayCount={dayCount}
            selectedDayIndex={dayIndex}
            onSelectDay={actions.selectDay}
            onBack={actions.goBack}
            onAddDay={addDay}
          />
        }
        mapAction={
          <FontScaleLimit>
            {isDroppingPin ? (
              <PinDropPrompt onCancel={actions.endPinDrop} />
            ) : (
              <MapActions
                warnings={timeline.warnings}
                replanState={replanState}
                isDraft={isDraft}
                actions={actions}
              />
            )}
          </FontScaleLimit>
        }
        sheetHeader={
          <FontScaleLimit>
            <EditorHeader
              timeline={timeline}
              undoState={undoState}
              isCompact={snapPoint === 'expanded' || hasLargeText}
              actions={actions}
              onOpenRouteMap={() => actions.openRouteMap(dayIndex)}
            />
          </FontScaleLimit>
        }
        footer={
          <EditorFooter
            onExport={actions.exportItinerary}
            onAddStop={() => actions.openSheet({ kind: 'addStop', destination })}
          />
        }
        onSnapPointChange={setSnapPoint}
      >
        <StopList
          key={dayIndex}
          timeline={timeline}
          dayIndex={dayIndex}
          actions={actions}
          header={
            <ListNotices
              timeline={timeline}
              planNotes={replanState.isUnedited ? itinerary.notes : ''}
              isOffline={isOffline}
            />
          }
          footer={
            <ListFooter
              timeline={timeline}
              dayIndex={dayIndex}
              isDraft={isDraft}
              actions={actions}
            />
          }
        />
      </MapSheet>
      <EditorSheets sheet={sheet} timeline={timeline} isDraft={isDraft} actions={actions} />
    </Screen>
  );
}
