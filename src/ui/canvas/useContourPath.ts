import { FillType, Skia, type SkPath } from '@shopify/react-native-skia';
import { useMemo, useState } from 'react';

import type { Contour } from '../../core/geometry/contour';
import { createContourPath } from './createContourPath';

/** An edit rebuilds one chunk and joins all of them, so this is near the root of a large count. */
const CONTOURS_PER_CHUNK = 64;

interface Chunk {
  readonly contours: readonly Contour[];
  readonly path: SkPath;
}

function createChunks(contours: readonly Contour[]): Chunk[] {
  return Array.from({ length: Math.ceil(contours.length / CONTOURS_PER_CHUNK) }, (_, index) => {
    const start = index * CONTOURS_PER_CHUNK;
    const chunkContours = contours.slice(start, start + CONTOURS_PER_CHUNK);
    return { contours: chunkContours, path: createContourPath(chunkContours) };
  });
}

function joinChunks(chunks: readonly Chunk[]): SkPath {
  const builder = Skia.PathBuilder.Make().setFillType(FillType.EvenOdd);
  chunks.forEach(({ path }) => builder.addPath(path));
  const path = builder.detach();
  builder.dispose();
  return path;
}

/** Returns a `createContourPath` that rebuilds only the chunks in which a contour changed. */
function createIncrementalPath(): (contours: readonly Contour[]) => SkPath {
  let chunks: Chunk[] = [];

  return (contours) => {
    const missingContours = new Set(contours);
    const keptChunks: Chunk[] = [];
    for (const chunk of chunks) {
      if (chunk.contours.every((contour) => missingContours.has(contour))) {
        chunk.contours.forEach((contour) => missingContours.delete(contour));
        keptChunks.push(chunk);
      } else {
        chunk.path.dispose();
      }
    }
    chunks = keptChunks.concat(createChunks([...missingContours]));
    return joinChunks(chunks);
  };
}

/** Returns the even-odd path of `contours`, which must be memoised. */
export function useContourPath(contours: readonly Contour[]): SkPath {
  const [buildPath] = useState(createIncrementalPath);
  return useMemo(() => buildPath(contours), [buildPath, contours]);
}
