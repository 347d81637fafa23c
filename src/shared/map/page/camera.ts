import { latLngBounds, point, type FitBoundsOptions, type Map as LeafletMap } from 'leaflet';

import type { Coordinates } from '@/shared/api';

import type { MapBounds } from '../overlay';
import type { PageState } from '../protocol';
import type { Box, View } from '../tiles/projection';
import { sendMessage } from './bridge';

// Room for pin heads above the route, and for the controls below it.
const MARGIN = { top: 52, side: 36, bottom: 60 };
const MAX_MARGIN_FRACTION = { withPins: 0.45, withoutPins: 0.2 };
// A single position is shown with its surroundings, at a scale that the archive can fill.
const POINT_ZOOM = { overview: 9, detailed: 11.6 };
const MAX_FIT_ZOOM = { overview: 11, detailed: 13 };

export function getView(map: LeafletMap): View {
  const { x: left, y: top } = map.getPixelBounds().getTopLeft();
  const { x: width, y: height } = map.getSize();
  return { zoom: map.getZoom(), left, top, width, height };
}

export function unprojectBox(map: LeafletMap, [left, top, right, bottom]: Box): MapBounds {
  const { lat: north, lng: west } = map.containerPointToLatLng([left, top]);
  const { lat: south, lng: east } = map.containerPointToLatLng([right, bottom]);
  return { south, north, west: Math.max(-180, west), east: Math.min(180, east) };
}

/** Moves the map for the app, and reports each move with who caused it. */
export class Camera {
  private hasUserMoved = false;
  private isUserMoving = false;
  private isZoomAnimating = false;
  private deferredMove?: () => void;

  constructor(
    private readonly map: LeafletMap,
    private readonly getState: () => PageState,
  ) {
    const container = map.getContainer();
    map.on('dragstart dblclick keydown', () => this.recordUserMove());
    container.addEventListener('wheel', () => this.recordUserMove(), { passive: true });
    container.addEventListener(
      'touchstart',
      (event) => event.touches.length > 1 && this.recordUserMove(),
      { passive: true },
    );
    map.on('zoomanim', () => (this.isZoomAnimating = true));
    map.on('zoomend', () => (this.isZoomAnimating = false));
    map.on('moveend', () => this.handleMoveEnd());
  }

  /** Fits the focus, unless the user has moved the map since the last `resetFocus`. */
  followFocus(isAnimated = true): void {
    if (!this.hasUserMoved) this.fitBounds(this.getState().focus.bounds, false, isAnimated);
  }

  resetFocus(): void {
    this.hasUserMoved = false;
    this.followFocus();
  }

  showBounds(bounds: MapBounds): void {
    this.hasUserMoved = true;
    this.fitBounds(bounds, true, true);
  }

  zoomToPosition(position: Coordinates, maxZoom: number): void {
    this.recordUserMove();
    this.map.fitBounds(latLngBounds([position]), { ...this.getFitOptions(true), maxZoom });
  }

  revealPosition(position: Coordinates): void {
    this.runMove(() => this.map.panInside(position, this.getFitOptions(true)));
  }

  private recordUserMove(): void {
    this.hasUserMoved = true;
    this.isUserMoving = true;
  }

  private fitBounds(bounds: MapBounds, isUserInitiated: boolean, isAnimated: boolean): void {
    const { south, west, north, east } = bounds;
    const zooms = south === north && west === east ? POINT_ZOOM : MAX_FIT_ZOOM;
    const maxZoom = this.getState().detailedArchiveId ? zooms.detailed : zooms.overview;
    this.runMove(() => {
      this.isUserMoving = isUserInitiated;
      this.map.fitBounds(latLngBounds([south, west], [north, east]), {
        ...this.getFitOptions(isAnimated),
        maxZoom,
      });
    });
  }

  /** Leaflet ignores a move during a zoom animation, so the last one requested runs after it. */
  private runMove(move: () => void): void {
    if (this.isZoomAnimating) this.deferredMove = move;
    else move();
  }

  private getUncoveredBox(): Box {
    const { top, right, bottom, left } = this.getState().padding;
    const size = this.map.getSize();
    return [left, top, Math.max(left + 1, size.x - right), Math.max(top + 1, size.y - bottom)];
  }

  private getFitOptions(isAnimated: boolean): FitBoundsOptions {
    const { isInteractive, isMotionReduced, stopPins, selectedPinId } = this.getState();
    const fraction =
      MAX_MARGIN_FRACTION[stopPins.length > 0 || selectedPinId ? 'withPins' : 'withoutPins'];
    const [left, top, right, bottom] = this.getUncoveredBox();
    const bottomMargin = isInteractive ? MARGIN.bottom : MARGIN.bottom / 2;
    const scale = Math.min(
      1,
      (fraction * Math.min(bottom - top, right - left)) / (MARGIN.top + bottomMargin),
    );
    return {
      paddingTopLeft: point(MARGIN.side, MARGIN.top * scale).add([left, top]),
      paddingBottomRight: point(MARGIN.side, bottomMargin * scale)
        .add(this.map.getSize())
        .subtract([right, bottom]),
      // Undefined lets Leaflet animate only the moves that are short enough to follow.
      animate: isAnimated && isInteractive && !isMotionReduced ? undefined : false,
    };
  }

  private handleMoveEnd(): void {
    // A map on a hidden screen has no size, and so no viewport.
    if (this.isZoomAnimating || this.map.getSize().x === 0) return;
    const bounds = unprojectBox(this.map, this.getUncoveredBox());
    sendMessage({
      type: 'viewportChange',
      viewport: { bounds, isUserInitiated: this.isUserMoving },
    });
    this.isUserMoving = false;
    const { deferredMove } = this;
    this.deferredMove = undefined;
    deferredMove?.();
  }
}
