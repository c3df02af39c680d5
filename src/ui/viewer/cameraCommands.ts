import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { ScreenPoint } from '../canvas/viewTransform';
import type { CameraController } from './CameraController';
import { ORBIT_RAD_PER_PT } from './cameraMotion';

const QUARTER_TURN_RAD = Math.PI / 2;
/** Three steps lead from one side to the next. */
const ORBIT_STEP_PT = QUARTER_TURN_RAD / 3 / ORBIT_RAD_PER_PT;
/** Small enough to keep a feature in sight on a small phone's canvas. */
const PAN_STEP_PT = 48;
const ZOOM_STEP_FACTOR = 1.5;

/** What a gesture does to the camera, for a button or a screen reader. */
export interface CameraCommand {
  readonly name: string;
  readonly label: MessageDescriptor;
  readonly runCommand: (camera: CameraController) => void;
}

export const DIRECTIONS = ['left', 'up', 'down', 'right'] as const;
export type Direction = (typeof DIRECTIONS)[number];

const DIRECTION_VECTORS: Readonly<Record<Direction, ScreenPoint>> = {
  left: { x: -1, y: 0 },
  up: { x: 0, y: -1 },
  down: { x: 0, y: 1 },
  right: { x: 1, y: 0 },
};

function createSideCommand(
  name: string,
  label: MessageDescriptor,
  [azimuthQuarterTurns, elevationQuarterTurns]: readonly [number, number],
): CameraCommand {
  const angles = {
    azimuthRad: azimuthQuarterTurns * QUARTER_TURN_RAD,
    elevationRad: elevationQuarterTurns * QUARTER_TURN_RAD,
  };
  return { name, label, runCommand: (camera) => camera.fitFromAngles(angles) };
}

function createDragCommand(
  kind: 'orbit' | 'pan',
  direction: Direction,
  label: MessageDescriptor,
): CameraCommand {
  const { x, y } = DIRECTION_VECTORS[direction];
  const moveCamera = (camera: CameraController): void =>
    kind === 'orbit'
      ? camera.orbitBy({ x: x * ORBIT_STEP_PT, y: y * ORBIT_STEP_PT })
      : camera.panBy({ x: x * PAN_STEP_PT, y: y * PAN_STEP_PT });
  return {
    name: `${kind}-${direction}`,
    label,
    runCommand: (camera) => camera.animateStep(() => moveCamera(camera)),
  };
}

function createZoomCommand(name: string, label: MessageDescriptor, factor: number): CameraCommand {
  return { name, label, runCommand: (camera) => camera.animateStep(() => camera.zoomBy(factor)) };
}

/** Pairs of opposite sides. */
export const SIDE_COMMANDS: readonly (readonly [CameraCommand, CameraCommand])[] = [
  [
    createSideCommand('front', msg({ message: 'Front', context: 'side of a part' }), [0, 0]),
    createSideCommand('back', msg({ message: 'Back', context: 'side of a part' }), [2, 0]),
  ],
  [
    createSideCommand('left', msg({ message: 'Left', context: 'side of a part' }), [-1, 0]),
    createSideCommand('right', msg({ message: 'Right', context: 'side of a part' }), [1, 0]),
  ],
  [
    createSideCommand('top', msg({ message: 'Top', context: 'side of a part' }), [0, 1]),
    createSideCommand('bottom', msg({ message: 'Bottom', context: 'side of a part' }), [0, -1]),
  ],
];

export const DRAG_COMMANDS: Readonly<Record<'orbit' | 'pan', Record<Direction, CameraCommand>>> = {
  orbit: {
    left: createDragCommand('orbit', 'left', msg`Turn left`),
    up: createDragCommand('orbit', 'up', msg`Turn up`),
    down: createDragCommand('orbit', 'down', msg`Turn down`),
    right: createDragCommand('orbit', 'right', msg`Turn right`),
  },
  pan: {
    left: createDragCommand('pan', 'left', msg`Move left`),
    up: createDragCommand('pan', 'up', msg`Move up`),
    down: createDragCommand('pan', 'down', msg`Move down`),
    right: createDragCommand('pan', 'right', msg`Move right`),
  },
};

export const ZOOM_COMMANDS = {
  out: createZoomCommand('zoom-out', msg`Zoom out`, 1 / ZOOM_STEP_FACTOR),
  in: createZoomCommand('zoom-in', msg`Zoom in`, ZOOM_STEP_FACTOR),
};

/** The accessibility actions of the 3D view. */
export const VIEWER_ACTIONS: readonly CameraCommand[] = [
  ...Object.values(DRAG_COMMANDS.orbit),
  ...Object.values(ZOOM_COMMANDS),
  ...Object.values(DRAG_COMMANDS.pan),
  { name: 'fit', label: msg`Zoom to fit`, runCommand: (camera) => camera.zoomToFit() },
];
