import { expect, test } from 'vitest';

import { createSquare } from '../../../test/support/contourFixtures';
import type { Contour } from '../../core/geometry/contour';
import { COLORS, type ColorScheme } from '../../core/rendering/colors';
import { decodeBase64 } from '../base64';
import { decodePixels } from '../photos/codecs';
import type { RgbaImage } from '../photos/RgbaImage';
import { renderVectorThumbnails } from './renderVectorThumbnails';

async function renderImage(contours: readonly Contour[], scheme: ColorScheme): Promise<RgbaImage> {
  return decodePixels(decodeBase64((await renderVectorThumbnails(contours))[scheme]), 'png');
}

test('a thumbnail is 519 × 420 px', async () => {
  const { width, height } = await renderImage([createSquare(5)], 'light');

  expect([width, height]).toEqual([519, 420]);
});

test.each(['light', 'dark'] as const)('the part has the fill of the %s scheme', async (scheme) => {
  const { data, width } = await renderImage([createSquare(5)], scheme);
  const centerOffset = (210 * width + 260) * 4;

  const color = Buffer.from(data.slice(centerOffset, centerOffset + 3)).toString('hex');

  expect(`#${color.toUpperCase()}`).toBe(COLORS[scheme].accentSubtle);
});

test('a thumbnail without contours is transparent', async () => {
  expect((await renderImage([], 'light')).data.every((value) => value === 0)).toBe(true);
});
