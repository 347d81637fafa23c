import { Browser, Map as LeafletMap, type LeafletMouseEvent } from 'leaflet';

import { layOutLabels } from '../drawing/label-layout';
import { buildLabelMarkup } from '../drawing/label-markup';
import { projectPolyline } from '../drawing/project-polyline';
import type { MapBounds } from '../overlay';
import { OVERVIEW_ARCHIVE_ID, type PageState } from '../protocol';
import { MAP_COLORS } from '../style/colors';
import { expandBox, getViewBox, type Box, type View } from '../tiles/projection';
import { listLabelCandidates, type TileReaders } from '../tiles/scene';
import { BaseLayer } from './base-layer';
import { openArchive, sendMessage } from './bridge';
import { Camera, getView, unprojectBox } from './camera';
import { createClusterIndex } from './clusters';
import { createMarkerSet } from './marker-set';
import { drawPins, findSelectedPin, OFFSCREEN_MARGIN } from './pins';
import { createRouteLayer } from './route-layer';
import { streamScene } from './stream-scene';

const ATTRIBUTION_HEIGHT = 24;
const CONTROLS_SIZE = { width: 166, height: 58 };

export type MapController = {
  applyChanges: (changes: Partial<PageState>) => void;
  showBounds: (bounds: MapBounds) => void;
};

function createLeafletMap({ isMotionReduced }: PageState): LeafletMap {
  const map = new LeafletMap('map', {
    attributionControl: false,
    zoomControl: false,
    minZoom: 2,
    maxZoom: 17,
    zoomSnap: 0,
    // Far wider than Australia, because a sheet can cover most of the map.
    maxBounds: [
      [-85, 40],
      [60, 230],
    ],
    bounceAtZoomLimits: false,
    // Leaflet simulates a long press only where it detects Safari, which a WKWebView is not.
    tapHold: Browser.mobile && !Browser.chrome,
    inertia: !isMotionReduced,
    zoomAnimation: !isMotionReduced,
    fadeAnimation: !isMotionReduced,
  });
  map.createPane('labelPane');
  const reportPress = (type: 'press' | 'longPress', { latlng }: LeafletMouseEvent): void =>
    sendMessage({ type, position: latlng.wrap() });
  map.on('click', (event) => reportPress('press', event));
  map.on('contextmenu', (event) => reportPress('longPress', event));
  return map;
}

export function createMap(initialState: PageState): MapController {
  let state = initialState;
  let readers: TileReaders = { overview: openArchive(OVERVIEW_ARCHIVE_ID) };
  let findPlaces = createClusterIndex([]);
  let latestView: View;

  const map = createLeafletMap(state);
  const camera = new Camera(map, () => state);
  const baseLayer = new BaseLayer({ readers, colors: MAP_COLORS[state.colorScheme] });
  const showRoute = createRouteLayer(map);
  const showPins = createMarkerSet(map, 'markerPane');
  const showLabels = createMarkerSet(map, 'labelPane');

  function drawLabels(view: View, pinBoxes: Box[]): Promise<void> {
    const { padding, colorScheme, isInteractive } = state;
    const bottom = view.height - padding.bottom;
    const controlsBox: Box = [
      view.width - CONTROLS_SIZE.width,
      bottom - CONTROLS_SIZE.height,
      view.width,
      bottom,
    ];
    const selectedName = findSelectedPin(state)?.name;
    return streamScene(readers, view, (scene) => {
      if (view !== latestView) return;
      const candidates = listLabelCandidates(scene).filter(({ name }) => name !== selectedName);
      const labels = layOutLabels(candidates, {
        view,
        visibleBox: [4, padding.top + 4, view.width - 4, bottom - ATTRIBUTION_HEIGHT],
        obstacleBoxes: isInteractive ? [...pinBoxes, controlsBox] : pinBoxes,
        obstacleLines: state.routeLines.map(({ polyline }) => projectPolyline(polyline, view)),
      });
      showLabels(
        labels.map((label) => ({
          id: label.name,
          position: map.unproject([view.left + label.x, view.top + label.y], view.zoom),
          markup: buildLabelMarkup(label, MAP_COLORS[colorScheme]),
        })),
      );
    });
  }

  function drawMarkers(): void {
    const view = (latestView = getView(map));
    const bounds = unprojectBox(map, expandBox(getViewBox(view), OFFSCREEN_MARGIN));
    const pins = drawPins({ state, view }, findPlaces(bounds, view.zoom), (cluster) =>
      camera.zoomToPosition(cluster, cluster.expansionZoom + 0.5),
    );
    showPins(pins);
    void drawLabels(
      view,
      pins.flatMap((pin) => pin.boxes),
    );
  }

  function updateLayers(changes: Partial<PageState>): void {
    const colors = MAP_COLORS[state.colorScheme];
    const { detailedArchiveId } = changes;
    if (detailedArchiveId !== undefined) {
      readers = {
        ...readers,
        detailed: detailedArchiveId ? openArchive(detailedArchiveId) : undefined,
      };
    }
    if (changes.colorScheme || detailedArchiveId !== undefined) {
      document.documentElement.style.setProperty('--land', colors.land);
      baseLayer.setSource({ readers, colors });
    }
    if (changes.colorScheme || changes.routeLines) showRoute(state.routeLines, colors);
    if (changes.placePins || changes.selectedPinId !== undefined) {
      findPlaces = createClusterIndex(
        state.placePins.filter(({ id }) => id !== state.selectedPinId),
      );
    }
    drawMarkers();
  }

  camera.followFocus(false);
  updateLayers(state);
  baseLayer.once('load', () => sendMessage({ type: 'painted' })).addTo(map);
  map.on('moveend', drawMarkers);
  map.on('resize', () => camera.followFocus(false));

  return {
    showBounds: (bounds) => camera.showBounds(bounds),
    applyChanges(changes) {
      const previousFocusKey = state.focus.key;
      state = { ...state, ...changes };
      updateLayers(changes);
      const selectedPin = findSelectedPin(state);
      if (state.focus.key !== previousFocusKey) camera.resetFocus();
      else if (selectedPin && (changes.selectedPinId || changes.padding))
        camera.revealPosition(selectedPin);
      else if (changes.focus || changes.padding) camera.followFocus();
    },
  };
}
