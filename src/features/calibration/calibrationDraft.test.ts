import type { Calibration, Quadrilateral } from '../../core/calibration/calibration';
import { createDraft, reduceDraft, type CalibrationDraft } from './calibrationDraft';
import { evaluateDraft } from './evaluateDraft';

const PHOTO = { widthPx: 3000, heightPx: 4000, focalLength35Mm: 26 };
const NEW_DRAFT = createDraft(PHOTO, { reference: { method: 'none' }, thicknessMm: null });

function createCorners(xPx: number, yPx: number): Quadrilateral {
  return [
    { xPx, yPx },
    { xPx: xPx + 856, yPx },
    { xPx: xPx + 856, yPx: yPx + 540 },
    { xPx, yPx: yPx + 540 },
  ];
}

const CARD = { method: 'card', corners: createCorners(500, 500) } as const;
const SHEET = { method: 'paper', paperSize: 'letter', corners: createCorners(900, 2000) } as const;
const DETECTED_DRAFT = reduceDraft(NEW_DRAFT, {
  type: 'applyDetection',
  candidates: [CARD, SHEET],
});

function moveFirstHandle(draft: CalibrationDraft, xPx: number, yPx: number) {
  return reduceDraft(draft, { type: 'moveHandle', index: 0, point: { xPx, yPx } });
}

function snapCorners(draft: CalibrationDraft, corners: Quadrilateral) {
  const roughPoints = draft.placements.card.points;
  return reduceDraft(draft, { type: 'snapCorners', roughPoints, corners });
}

test('detection prepares the kind of reference that is not shown', () => {
  expect(DETECTED_DRAFT.placements.paper.points).toEqual(SHEET.corners);
});

test('detection keeps handles that the user has placed', () => {
  const placedDraft = moveFirstHandle(NEW_DRAFT, 10, 10);

  const draft = reduceDraft(placedDraft, { type: 'applyDetection', candidates: [SHEET, CARD] });

  expect(draft).toMatchObject({ kind: 'card', placements: { card: placedDraft.placements.card } });
});

test('a snap does not undo the correction of a found outline', () => {
  const correctedDraft = moveFirstHandle(DETECTED_DRAFT, 505, 495);

  const draft = snapCorners(correctedDraft, createCorners(500.3, 500.2));

  expect(draft.placements.card.points[0]).toEqual({ xPx: 505, yPx: 495 });
});

test('a snap to another object is applied after a correction', () => {
  const otherCorners = createCorners(1500, 1500);

  const draft = snapCorners(moveFirstHandle(DETECTED_DRAFT, 505, 495), otherCorners);

  expect(draft.placements.card.points).toEqual(otherCorners);
});

test('a snap is dropped when a handle has moved since its request', () => {
  const roughDraft = moveFirstHandle(NEW_DRAFT, 10, 10);
  const laterDraft = moveFirstHandle(roughDraft, 20, 20);
  const roughPoints = roughDraft.placements.card.points;

  const draft = reduceDraft(laterDraft, {
    type: 'snapCorners',
    roughPoints,
    corners: CARD.corners,
  });

  expect(draft).toBe(laterDraft);
});

test.each<Calibration['reference']>([
  CARD,
  SHEET,
  { method: 'rectangle', widthMm: 160, heightMm: 100, corners: CARD.corners },
  { method: 'ruler', lengthMm: 120, endpoints: [CARD.corners[0], CARD.corners[1]] },
])('a stored $method calibration is evaluated unchanged', (reference) => {
  const calibration = { reference, thicknessMm: 2 };

  expect(evaluateDraft(createDraft(PHOTO, calibration), PHOTO)).toMatchObject({ calibration });
});

test('a default frame is incomplete until a corner has moved', () => {
  expect(evaluateDraft(NEW_DRAFT, PHOTO).status).toBe('incomplete');
  expect(evaluateDraft(moveFirstHandle(NEW_DRAFT, 850, 1600), PHOTO).status).toBe('valid');
});

test('a far-off corner makes the shape implausible', () => {
  const evaluation = evaluateDraft(moveFirstHandle(DETECTED_DRAFT, 100, 100), PHOTO);

  expect(evaluation).toMatchObject({ status: 'valid', isShapePlausible: false });
});

test('a ruler line of a few pixels is invalid', () => {
  const endpoints = [CARD.corners[0], { xPx: 505, yPx: 500 }] as const;
  const reference = { method: 'ruler', lengthMm: 100, endpoints } as const;

  const evaluation = evaluateDraft(createDraft(PHOTO, { reference, thicknessMm: null }), PHOTO);

  expect(evaluation).toEqual({ status: 'invalid', problem: 'lineTooShort' });
});

test('a thickness above the height of the camera is invalid', () => {
  const reference = {
    method: 'rectangle',
    widthMm: 8,
    heightMm: 5,
    corners: CARD.corners,
  } as const;

  const evaluation = evaluateDraft(createDraft(PHOTO, { reference, thicknessMm: 100 }), PHOTO);

  expect(evaluation).toEqual({ status: 'invalid', problem: 'partTooThick' });
});
