import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { computeBounds, getBoundsCenter } from '../../src/core/geometry/bounds';
import { recognizeCircle } from '../../src/core/geometry/circle';
import { createCircle, getSegments, type Contour } from '../../src/core/geometry/contour';
import { createTranslation } from '../../src/core/geometry/matrix3';
import { subtractVectors } from '../../src/core/geometry/point';
import { sampleSegments } from '../../src/core/geometry/sampleSegments';
import { computeSegmentDistance } from '../../src/core/geometry/segment';
import { transformContour } from '../../src/core/geometry/transformContour';
import {
  BRACKET_SCREW_HOLE_DIAMETER_MM,
  BRACKET_WIDTH_MM,
  BROKEN_BRACKET_PHOTO_PATH,
  INTACT_BRACKET,
} from '../support/bracketShape';
import {
  applyEntry,
  pressButton,
  pressEnabledButton,
  selectTab,
  typeValue,
} from '../support/controlActions';
import { readPhoto } from '../support/readPhoto';
import { readSavedFile } from '../support/readSavedFile';
import { renderApp } from '../support/renderApp';
import { findOutlineSize, openCadTool } from '../support/vectorEditorActions';

const SAMPLE_SPACING_MM = 0.1;

/** Reads the CIRCLE and closed POLYLINE entities of an R12 file. */
function parseDxf(dxfText: string): Contour[] {
  const lines = dxfText.split(/\r?\n/).map((line) => line.trim());
  const entities: { type: string; values: Record<string, number> }[] = [];
  for (let index = 0; index < lines.length - 1; index += 2) {
    if (lines[index] === '0') {
      entities.push({ type: lines[index + 1], values: {} });
    } else {
      entities[entities.length - 1].values[lines[index]] = Number(lines[index + 1]);
    }
  }
  return entities.flatMap(({ type, values }, index): Contour[] => {
    if (type !== 'POLYLINE') {
      return type === 'CIRCLE' ? [createCircle({ x: values[10], y: values[20] }, values[40])] : [];
    }
    const endIndex = entities.findIndex(
      (entity, other) => other > index && entity.type === 'SEQEND',
    );
    const vertices = entities.slice(index + 1, endIndex).map((vertex) => ({
      x: vertex.values[10],
      y: vertex.values[20],
      bulge: vertex.values[42] ?? 0,
    }));
    return [{ vertices, closed: true }];
  });
}

function measureFarthestDistanceMm(from: readonly Contour[], to: readonly Contour[]): number {
  const segments = to.flatMap(getSegments);
  const points = [
    ...from.flatMap(({ vertices }) => vertices),
    ...sampleSegments(from.flatMap(getSegments), SAMPLE_SPACING_MM).map(({ point }) => point),
  ];
  return Math.max(
    ...points.map((point) =>
      Math.min(...segments.map((segment) => computeSegmentDistance(segment, point))),
    ),
  );
}

/** The Hausdorff distance, after moving the centres of the bounds onto each other. */
function measureDeviationMm(actual: readonly Contour[], expected: readonly Contour[]): number {
  const [actualCenter, expectedCenter] = [actual, expected].map(computeBounds).map(getBoundsCenter);
  const translation = createTranslation(subtractVectors(expectedCenter, actualCenter));
  const moved = actual.map((contour) => transformContour(contour, translation));
  return Math.max(
    measureFarthestDistanceMm(moved, expected),
    measureFarthestDistanceMm(expected, moved),
  );
}

async function traceBrokenBracket() {
  const { platform } = await renderApp();
  platform.photoLibrary.pickPhoto.mockResolvedValue(readPhoto(BROKEN_BRACKET_PHOTO_PATH));
  await pressEnabledButton(/^Vector/);
  await pressEnabledButton(/gallery/i);
  await screen.findByText('Card found');
  pressButton('Continue');
  await findOutlineSize();
  return platform;
}

test('a photo of a broken bracket becomes a DXF within 0.2 mm of the intact part', async () => {
  const platform = await traceBrokenBracket();

  openCadTool('Mirror repair');
  await screen.findByText('The blue side is kept and copied across.');
  pressButton('Mirror');

  selectTab('Trace');
  const [, firstScrewHoleLabel] = screen.getAllByRole('button', { name: 'Type the diameter' });
  fireEvent.press(firstScrewHoleLabel);
  applyEntry('Hole diameter', String(BRACKET_SCREW_HOLE_DIAMETER_MM));
  fireEvent.press(screen.getByRole('switch', { name: 'All equal holes' }));
  pressButton('Done');

  openCadTool('Measure');
  typeValue('Overall width', String(BRACKET_WIDTH_MM));

  pressButton('Export');
  await pressEnabledButton('Save to files');
  await pressEnabledButton('Continue export');
  await waitFor(() => expect(platform.sharing.saveFile).toHaveBeenCalled());

  const contours = parseDxf(String((await readSavedFile(platform)).content));
  const screwHoles = contours
    .map(recognizeCircle)
    .filter(
      (circle) => circle && Math.abs(2 * circle.radius - BRACKET_SCREW_HOLE_DIAMETER_MM) < 1e-5,
    );
  expect(computeBounds(contours).width).toBeCloseTo(BRACKET_WIDTH_MM, 3);
  expect(screwHoles).toHaveLength(4);
  expect(measureDeviationMm(contours, INTACT_BRACKET)).toBeLessThanOrEqual(0.2);
});
