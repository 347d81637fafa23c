import { act, fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import {
  getItinerary,
  setStayDuration,
  setStopNote,
  useItinerary,
  useTimeline,
  type Itinerary,
} from '@/entities/itinerary';
import {
  buildItinerary,
  buildLongItinerary,
  getStopIdsByDay,
  resetItineraries,
  seedItinerary,
} from '@test/itineraries';
import { renderWithProviders } from '@test/render';

import { createEditActions } from '../../model/edit-actions';
import type { EditorActions } from '../../model/editor-actions';
import { StopList } from './StopList';
import { StopListItem } from './StopListItem';

jest.useFakeTimers();
jest.mock('./StopListItem', () => ({
  StopListItem: jest.fn(jest.requireActual('./StopListItem').StopListItem),
}));

async function renderList(itinerary: Itinerary) {
  seedItinerary(itinerary);
  const actions = createEditActions(itinerary.id) as EditorActions;
  function ConnectedList() {
    const timeline = useTimeline(useItinerary(itinerary.id))!;
    return (
      <StopList
        timeline={timeline}
        dayIndex={null}
        actions={actions}
        header={null}
        footer={<View />}
      />
    );
  }
  renderWithProviders(<ConnectedList />);
  // Flushes the state updates of the icons' asynchronous font loading.
  await act(async () => {});
  jest.mocked(StopListItem).mockClear();
  return actions;
}

function listRenderedStopIds() {
  return jest.mocked(StopListItem).mock.calls.map(([{ row }]) => row.stop.id);
}

beforeEach(resetItineraries);

describe('StopList in a 600-stop itinerary', () => {
  it('re-renders only the edited row after a note changes', async () => {
    const actions = await renderList(buildLongItinerary(150, 4));

    act(() => void actions.applyEdit((itinerary) => setStopNote(itinerary, 'stop-1', 'Lunch')));

    expect(listRenderedStopIds()).toEqual(['stop-1']);
  });

  it('re-renders only the rest of that day after a stay duration changes', async () => {
    const actions = await renderList(buildLongItinerary(150, 4));

    act(() => void actions.applyEdit((itinerary) => setStayDuration(itinerary, 'stop-2', 90)));

    expect(listRenderedStopIds()).toEqual(['stop-2', 'stop-3']);
  });
});

describe('StopList screen-reader actions', () => {
  it.each([
    ['moveEarlier', [['B', 'A'], ['C']]],
    ['moveLater', [['A'], ['B', 'C']]],
    ['remove', [['A'], ['C']]],
  ])('applies %s', async (actionName, expected) => {
    const itinerary = buildItinerary([['A', 'B'], ['C']]);
    await renderList(itinerary);

    fireEvent(screen.getByLabelText(/^Stop 2, B/), 'accessibilityAction', {
      nativeEvent: { actionName },
    });

    expect(getStopIdsByDay(getItinerary(itinerary.id))).toEqual(expected);
  });
});
