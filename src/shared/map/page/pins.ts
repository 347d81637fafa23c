import type { Coordinates } from '@/shared/api';

import { estimateTextWidth } from '../drawing/label-layout';
import { buildLabelMarkup } from '../drawing/label-markup';
import { getHeadCentre, layOutPins, UPRIGHT_POSE, type PinPose } from '../drawing/pin-layout';
import { buildNumberMarkup, buildPinMarkup, buildStopRingMarkup } from '../drawing/pin-markup';
import type { MapPin, MapPlacePin, MapStopPin } from '../overlay';
import type { PageState } from '../protocol';
import { MAP_COLORS } from '../style/colors';
import {
  buildBoxAround,
  containsPoint,
  expandBox,
  getViewBox,
  overlapsBox,
  projectPosition,
  type Box,
  type View,
} from '../tiles/projection';
import { sendMessage } from './bridge';
import type { Cluster } from './clusters';
import {
  buildCategoryMarkup,
  buildClusterMarkup,
  buildIconMarkup,
  buildUserLocationMarkup,
  TOUCH_TARGET_MARKUP,
} from './icon-markup';
import type { MarkerDescription } from './marker-set';

/** Pins this far outside the view are drawn too, so that panning reveals them at once. */
export const OFFSCREEN_MARGIN = 250;

const RADII = {
  ring: 4,
  fuel: 11,
  compactStop: 11.5,
  place: 13.5,
  stop: 14.5,
  cluster: 16,
  selected: 18,
};
const Z_INDEXES = { ring: 0, place: 1, userLocation: 2, stop: 3, selected: 4 };
// Beyond this many, full-size pins would hide the route.
const MAX_FULL_SIZE_PIN_COUNT = 8;
// Beyond this many near the view, a pin that collides becomes a ring instead of rotating.
const MAX_ROTATABLE_PIN_COUNT = 12;
const NAME_SIZE = 13;
const MAX_NAME_LENGTH = 30;

/** A marker and the boxes that labels must avoid. */
export type DrawnPin = MarkerDescription & { boxes: Box[] };

type PinContext = { state: PageState; view: View };

function describeButton(pin: MapPin | MapStopPin): MarkerDescription['button'] {
  return {
    label: 'label' in pin ? `Stop ${pin.label}: ${pin.name}` : pin.name,
    onPress: () => sendMessage({ type: 'pinPress', pinId: pin.id }),
  };
}

function drawDisc(
  id: string,
  position: Coordinates,
  markup: string,
  radius: number,
  view: View,
): DrawnPin {
  const boxes = [buildBoxAround(projectPosition(position, view), radius + 1.5)];
  return { id, position, markup, zIndex: Z_INDEXES.place, boxes };
}

function drawTeardrop(
  pin: Coordinates & { id: string },
  { content, pose, radius }: { content: string; pose: PinPose; radius: number },
  { state, view }: PinContext,
): DrawnPin {
  const tip = projectPosition(pin, view);
  const head = getHeadCentre(tip, pose, radius);
  return {
    id: pin.id,
    position: pin,
    markup: buildPinMarkup(
      content + TOUCH_TARGET_MARKUP,
      pose,
      radius,
      MAP_COLORS[state.colorScheme],
    ),
    zIndex: Z_INDEXES.stop,
    boxes: [buildBoxAround(head, radius + 2), buildBoxAround(tip, RADII.ring)],
  };
}

function buildStopNumber({ label }: MapStopPin, radius: number): string {
  return buildNumberMarkup(label, label.length > 2 ? 0.85 * radius : radius);
}

function truncateName(name: string): string {
  const characters = [...name];
  if (characters.length <= MAX_NAME_LENGTH) return name;
  return `${characters.slice(0, MAX_NAME_LENGTH).join('').trim()}…`;
}

function drawSelectedPin(pin: MapStopPin | MapPlacePin, context: PinContext): DrawnPin {
  const content =
    'label' in pin ? buildStopNumber(pin, RADII.selected) : buildIconMarkup(pin.category, 21);
  const teardrop = drawTeardrop(
    pin,
    { content, pose: UPRIGHT_POSE, radius: RADII.selected },
    context,
  );
  const name = truncateName(pin.name);
  const offset = { x: 0, y: NAME_SIZE };
  const caption = buildLabelMarkup(
    { kind: 'selectedPin', lines: [name], size: NAME_SIZE, offset, angle: 0 },
    MAP_COLORS[context.state.colorScheme],
  );
  const { x, y } = projectPosition(pin, context.view);
  const captionBox = buildBoxAround(
    { x, y: y + offset.y },
    estimateTextWidth(name, NAME_SIZE) / 2,
    NAME_SIZE,
  );
  return {
    ...teardrop,
    markup: teardrop.markup + caption,
    zIndex: Z_INDEXES.selected,
    button: describeButton(pin),
    boxes: [...teardrop.boxes, captionBox],
  };
}

function drawStops(stopPins: MapStopPin[], visibleBox: Box, context: PinContext): DrawnPin[] {
  const { state, view } = context;
  const isSelected = (pin: MapStopPin): boolean => pin.id === state.selectedPinId;
  // The selected pin is laid out first, so that it stays upright.
  const numberedPins = [
    ...stopPins.filter(isSelected),
    ...stopPins.filter((pin) => !pin.isDimmed && !isSelected(pin)),
  ];
  const tips = numberedPins.map((pin) => projectPosition(pin, view));
  const pinCount = state.stopPins.filter((pin) => !pin.isDimmed).length;
  const radius = pinCount > MAX_FULL_SIZE_PIN_COUNT ? RADII.compactStop : RADII.stop;
  const maxAngle = tips.length > MAX_ROTATABLE_PIN_COUNT ? 0 : undefined;
  const poses = layOutPins(tips, { radius, leaderLengths: [0], visibleBox, maxAngle });
  const posesByPin = new Map(numberedPins.map((pin, index) => [pin, poses[index]]));

  return stopPins
    .filter((pin) => !isSelected(pin))
    .map((pin) => {
      const pose = posesByPin.get(pin);
      const button = describeButton(pin);
      if (pose) {
        const content = buildStopNumber(pin, radius);
        return { ...drawTeardrop(pin, { content, pose, radius }, context), button };
      }
      const ring = buildStopRingMarkup(
        RADII.ring,
        Boolean(pin.isDimmed),
        MAP_COLORS[state.colorScheme],
      );
      return {
        ...drawDisc(pin.id, pin, ring + TOUCH_TARGET_MARKUP, RADII.ring, view),
        zIndex: Z_INDEXES.ring,
        button,
      };
    });
}

function drawPlace(pin: MapPlacePin, radius: number, { state, view }: PinContext): DrawnPin {
  const markup = buildCategoryMarkup(pin.category, radius, MAP_COLORS[state.colorScheme]);
  return { ...drawDisc(pin.id, pin, markup, radius, view), button: describeButton(pin) };
}

/** Keeps the first of each group of overlapping pins, so that a town shows one fuel pin. */
function dropOverlappingPins(pins: DrawnPin[]): DrawnPin[] {
  const keptBoxes: Box[] = [];
  return pins.filter(({ boxes }) => {
    const isClear = boxes.every((box) => keptBoxes.every((keptBox) => !overlapsBox(box, keptBox)));
    if (isClear) keptBoxes.push(...boxes);
    return isClear;
  });
}

/** Returns every pin in and around the view. `places` are the clustered place pins. */
export function drawPins(
  context: PinContext,
  places: (MapPlacePin | Cluster)[],
  onClusterPress: (cluster: Cluster) => void,
): DrawnPin[] {
  const { state, view } = context;
  const colors = MAP_COLORS[state.colorScheme];
  const visibleBox = expandBox(getViewBox(view), OFFSCREEN_MARGIN);
  const isVisible = (pin: MapPin): boolean => containsPoint(visibleBox, projectPosition(pin, view));
  const fuelPins = state.fuelPins.map((pin): MapPlacePin => ({ ...pin, category: 'fuel' }));

  function drawCluster(cluster: Cluster): DrawnPin {
    const markup = buildClusterMarkup(cluster.label, RADII.cluster, colors);
    return {
      ...drawDisc(`cluster:${cluster.expansionZoom}`, cluster, markup, RADII.cluster, view),
      button: { label: `${cluster.count} places. Zoom in`, onPress: () => onClusterPress(cluster) },
    };
  }

  const pins = [
    ...drawStops(state.stopPins.filter(isVisible), visibleBox, context),
    ...dropOverlappingPins(
      fuelPins
        .filter((pin) => isVisible(pin) && pin.id !== state.selectedPinId)
        .map((pin) => drawPlace(pin, RADII.fuel, context)),
    ),
    ...places.map((place) =>
      'count' in place ? drawCluster(place) : drawPlace(place, RADII.place, context),
    ),
  ];
  const selectedPin = findSelectedPin(state);
  if (selectedPin) pins.push(drawSelectedPin({ category: 'fuel', ...selectedPin }, context));
  if (state.droppedPin) {
    const shape = { content: '<circle r="6"/>', pose: UPRIGHT_POSE, radius: RADII.selected };
    pins.push({
      ...drawTeardrop({ ...state.droppedPin, id: 'droppedPin' }, shape, context),
      zIndex: Z_INDEXES.selected,
    });
  }
  if (state.userLocation) {
    const markup = buildUserLocationMarkup(colors);
    pins.push({
      ...drawDisc('userLocation', state.userLocation, markup, RADII.fuel, view),
      zIndex: Z_INDEXES.userLocation,
    });
  }
  return pins;
}

export function findSelectedPin(state: PageState): MapStopPin | MapPlacePin | MapPin | undefined {
  const { stopPins, placePins, fuelPins, selectedPinId } = state;
  return [...stopPins, ...placePins, ...fuelPins].find((pin) => pin.id === selectedPinId);
}
