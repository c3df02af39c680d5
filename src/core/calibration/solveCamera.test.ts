import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { SCENE_CARD } from '../../../test/support/renderScene';
import {
  projectCorners,
  projectPoint,
  SCENE_CAMERA,
  type SceneCamera,
} from '../../../test/support/sceneCamera';
import { computeCrossProduct, computeDistance, subtractVectors } from '../geometry/point';
import type { CardReference, PhotoInfo, Reference } from './calibration';
import {
  computeDistanceSigmaMm,
  computeImageToPlane,
  mapImageToPlane,
  mapPlaneToImage,
  type CameraModel,
} from './camera';
import { createQuadrilateral, reverseCorners, validateQuadrilateral } from './quadrilateral';
import { getReferenceSides } from './referenceSize';
import { computeMmPerPx } from './scale';
import { isShapePlausible, solveCamera } from './solveCamera';

const CAMERA: SceneCamera = { ...SCENE_CAMERA, widthPx: 4000, heightPx: 3000 };
const CARD: CardReference = { method: 'card', corners: projectCorners(CAMERA, SCENE_CARD) };
const RULER: Reference = {
  method: 'ruler',
  lengthMm: 100,
  endpoints: [
    { xPx: 1000, yPx: 900 },
    { xPx: 1600, yPx: 1700 },
  ],
};
const CROSSED_CARD: CardReference = {
  method: 'card',
  corners: createQuadrilateral((index) => CARD.corners[[0, 2, 1, 3][index]]),
};

function solveModel(reference: Reference, photoInfo: PhotoInfo = CAMERA): CameraModel {
  const model = solveCamera(reference, photoInfo);
  if (!model) {
    throw new Error(`expected a camera for method ${reference.method}`);
  }
  return model;
}

/** Returns the ends of a 100 mm edge beside the card, at `heightMm` above the table. */
function projectEdge(camera: SceneCamera, heightMm: number) {
  return [
    projectPoint(camera, { x: -90, y: -40 }, heightMm),
    projectPoint(camera, { x: -30, y: 40 }, heightMm),
  ] as const;
}

function measureEdgeMm(model: CameraModel, camera: SceneCamera, heightMm: number): number {
  const [start, end] = projectEdge(camera, heightMm).map((point) =>
    mapImageToPlane(model, point, heightMm),
  );
  return computeDistance(start, end);
}

describe('solveCamera', () => {
  test('a card gives true lengths at any tilt, card angle, corner order and part thickness', () => {
    const scenes = fc.record({
      tiltDeg: fc.integer({ min: 0, max: 40 }),
      angleDeg: fc.integer({ min: 0, max: 359 }),
      thicknessMm: fc.integer({ min: 0, max: 20 }),
      isReversed: fc.boolean(),
    });
    fc.assert(
      fc.property(scenes, ({ tiltDeg, angleDeg, thicknessMm, isReversed }) => {
        const camera = { ...CAMERA, tiltDeg };
        const corners = projectCorners(camera, { ...SCENE_CARD, angleDeg });

        const model = solveModel({
          method: 'card',
          corners: isReversed ? reverseCorners(corners) : corners,
        });

        expect(measureEdgeMm(model, camera, thicknessMm)).toBeCloseTo(100, 1);
      }),
    );
  });

  test('any valid corners give a plane that is not mirrored', () => {
    const corner = fc.record({
      xPx: fc.integer({ min: 0, max: 4000 }),
      yPx: fc.integer({ min: 0, max: 3000 }),
    });
    const quadrilaterals = fc
      .tuple(corner, corner, corner, corner)
      .filter((corners) => validateQuadrilateral(corners) === 'valid');
    fc.assert(
      fc.property(quadrilaterals, (corners) => {
        const model = solveModel({ method: 'card', corners });

        const { xPx, yPx } = corners[0];
        const [origin, right, up] = [
          { xPx, yPx },
          { xPx: xPx + 1, yPx },
          { xPx, yPx: yPx - 1 },
        ].map((point) => mapImageToPlane(model, point, 0));

        expect(
          computeCrossProduct(subtractVectors(right, origin), subtractVectors(up, origin)),
        ).toBeGreaterThan(0);
      }),
    );
  });

  test('reports the tilt of the camera', () => {
    expect((solveModel(CARD).tiltRad * 180) / Math.PI).toBeCloseTo(CAMERA.tiltDeg, 1);
  });

  test('estimates a missing focal length from a tilted sheet', () => {
    const camera = { ...CAMERA, focalLength35Mm: 32, tiltDeg: 25, distanceMm: 420 };
    const sheet = {
      widthMm: 297,
      heightMm: 210,
      thicknessMm: 0,
      center: { x: 0, y: 0 },
      angleDeg: 10,
    };
    const reference: Reference = {
      method: 'paper',
      paperSize: 'a4',
      corners: projectCorners(camera, sheet),
    };

    const model = solveModel(reference, { ...camera, focalLength35Mm: null });

    expect(model.focalLengthPx / solveModel(reference, camera).focalLengthPx).toBeCloseTo(1, 1);
  });

  test('a ruler line measures its own length', () => {
    const [start, end] = RULER.endpoints.map((point) =>
      mapImageToPlane(solveModel(RULER), point, 0),
    );

    expect(computeDistance(start, end)).toBeCloseTo(100, 4);
  });

  test('no reference gives no camera', () => {
    expect(solveCamera({ method: 'none' }, CAMERA)).toBeNull();
  });

  test('rejects crossed corners', () => {
    expect(() => solveCamera(CROSSED_CARD, CAMERA)).toThrow(/crossed/);
  });
});

describe('plane mapping', () => {
  test('without a camera, pixels only have y flipped', () => {
    expect(computeImageToPlane(null, 5)).toEqual([1, 0, 0, 0, -1, 0, 0, 0, 1]);
  });

  test('mapPlaneToImage inverts mapImageToPlane under lens distortion', () => {
    const camera = { ...solveModel(CARD), radialDistortion: 0.005 };

    const point = mapPlaneToImage(camera, mapImageToPlane(camera, { xPx: 700, yPx: 600 }, 3), 3);

    expect(point).toEqual({ xPx: expect.closeTo(700, 1), yPx: expect.closeTo(600, 1) });
  });
});

describe('computeDistanceSigmaMm', () => {
  test('grows when the focal length is unknown and the part is thick', () => {
    const camera = { ...CAMERA, tiltDeg: 0 };
    const card: Reference = { method: 'card', corners: projectCorners(camera, SCENE_CARD) };

    const [statedSigmaMm, assumedSigmaMm] = [26, null].map((focalLength35Mm) =>
      computeDistanceSigmaMm(
        solveModel(card, { ...camera, focalLength35Mm }),
        projectEdge(camera, 20),
        20,
      ),
    );

    expect(assumedSigmaMm).toBeGreaterThan(1.5 * statedSigmaMm);
  });

  test('covers the error that a misplaced corner causes', () => {
    const corners = createQuadrilateral((index) => ({
      ...CARD.corners[index],
      xPx: CARD.corners[index].xPx + (index === 0 ? 12 : 0),
    }));

    const model = solveModel({ method: 'card', corners });

    const errorMm = Math.abs(measureEdgeMm(model, CAMERA, 0) - 100);
    expect(errorMm).toBeLessThan(2.5 * computeDistanceSigmaMm(model, projectEdge(CAMERA, 0), 0));
  });
});

describe('isShapePlausible', () => {
  test('accepts a card whose corners are a few pixels off', () => {
    const corners = createQuadrilateral((index) => ({
      xPx: CARD.corners[index].xPx + [5, -4, 3, 0][index],
      yPx: CARD.corners[index].yPx + [-5, 0, 6, -3][index],
    }));

    expect(isShapePlausible({ method: 'card', corners }, CAMERA)).toBe(true);
  });

  test('rejects an A4 shape that is stated to be a card', () => {
    const corners = projectCorners(CAMERA, { ...SCENE_CARD, widthMm: 99, heightMm: 70 });

    expect(isShapePlausible({ method: 'card', corners }, CAMERA)).toBe(false);
  });
});

test('getReferenceSides finds the long sides when perspective makes them look shorter', () => {
  const rectangle = {
    widthMm: 100,
    heightMm: 110,
    thicknessMm: 0,
    center: { x: 0, y: 0 },
    angleDeg: 0,
  };
  const corners = projectCorners({ ...CAMERA, tiltDeg: 45 }, rectangle);

  const sidesMm = getReferenceSides(
    { method: 'rectangle', widthMm: 110, heightMm: 100, corners },
    CAMERA,
  );

  expect(sidesMm).toEqual([100, 110, 100, 110]);
});

describe('computeMmPerPx', () => {
  test('is the typed length of a ruler line divided by its length in pixels', () => {
    expect(computeMmPerPx({ reference: RULER, thicknessMm: null }, CAMERA)).toBeCloseTo(0.1, 9);
  });

  test('is 85.6 mm divided by the long side of a card', () => {
    const corners = createQuadrilateral((index) => ({
      xPx: [0, 0, 540, 540][index],
      yPx: [0, 856, 856, 0][index],
    }));

    expect(
      computeMmPerPx({ reference: { method: 'card', corners }, thicknessMm: null }, CAMERA),
    ).toBeCloseTo(0.1, 9);
  });

  test('shrinks for a thick part, whose top face is nearer to the camera', () => {
    const thicknessMm = solveModel(RULER).heightMm / 10;

    expect(computeMmPerPx({ reference: RULER, thicknessMm }, CAMERA)).toBeCloseTo(0.09, 6);
  });

  test('is null for crossed corners', () => {
    expect(computeMmPerPx({ reference: CROSSED_CARD, thicknessMm: 3 }, CAMERA)).toBeNull();
  });
});
