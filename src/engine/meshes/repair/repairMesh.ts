import { gatherVectors } from '../../../core/rendering/displayMesh';
import type { RepairReport } from '../../protocol/meshApi';
import { loadManifold } from '../../solids/manifoldModule';
import { encodePointList, MAX_HIGHLIGHT_COUNT } from '../checkMesh';
import type { LinkedMesh } from '../edgeRings';
import { computeFaces } from '../faces';
import { findInvertedShells, findShells, type Shell, type Shells } from '../shells';
import { connectMesh, type ConnectedMesh } from '../topology';
import { countTriangles, removeUnusedVertices } from '../TriangleMesh';
import { fillHoles } from './fillHoles';
import { flipCaps } from './flipCaps';
import { findReversedTriangles, flipTriangles } from './orientFaces';
import { removeRedundantFaces, removeStraySheets } from './removeFaces';
import { removeTriangles } from './RepairStep';
import { separateEdges } from './separateEdges';
import { weldCracks } from './weldCracks';

/** Volume relative to area^1.5. A 100 mm plate of 0.01 mm has 3.5e-5. */
const MAX_FLAT_RELATIVE_VOLUME = 1e-6;

export interface Repair {
  readonly mesh: ConnectedMesh;
  readonly report: RepairReport;
}

/** A loose sheet whose rim was filled is closed, and still encloses nothing. */
function isFlat({ isClosed, volume, area }: Shell): boolean {
  return isClosed && Math.abs(volume) <= MAX_FLAT_RELATIVE_VOLUME * area ** 1.5;
}

function sumOverShells(shells: readonly Shell[], quantity: 'area' | 'volume'): number {
  return shells.reduce((sum, shell) => sum + shell[quantity], 0);
}

/** Returns 1 for each shell that must be reversed. A cavity keeps its inward winding. */
function findReversedShells(mesh: LinkedMesh, { shells, shellIndices }: Shells): Uint8Array {
  // A hollow part that is inside out as a whole must turn together with its cavities.
  const sign = sumOverShells(shells, 'volume') < 0 ? -1 : 1;
  const isReversed = new Uint8Array(shells.length).fill(Number(sign < 0));
  const turnedShells = shells.map((shell) => ({ ...shell, volume: sign * shell.volume }));
  for (const shellIndex of findInvertedShells(mesh, { shells: turnedShells, shellIndices })) {
    isReversed[shellIndex] ^= 1;
  }
  return isReversed;
}

function spreadToTriangles({ shellIndices }: Shells, flagsByShell: ArrayLike<number>): Uint8Array {
  const flags = new Uint8Array(shellIndices.length);
  for (let triangle = 0; triangle < flags.length; triangle++) {
    flags[triangle] = flagsByShell[shellIndices[triangle]];
  }
  return flags;
}

/** Closes the holes of `openMesh`, turns its shells outward and drops those without volume. */
async function closeSurface(openMesh: LinkedMesh) {
  const isReversed = findReversedTriangles(openMesh);
  const oriented = flipTriangles(openMesh, isReversed);
  const filling = fillHoles(oriented, await loadManifold());
  const filled = flipCaps(filling.mesh);
  const shells = findShells(filled, computeFaces(filled));
  const flatArea = sumOverShells(shells.shells.filter(isFlat), 'area');
  const isMostlyFlat = flatArea > sumOverShells(shells.shells, 'area') / 2;
  const isInverted = spreadToTriangles(shells, findReversedShells(filled, shells));
  const isLoose = spreadToTriangles(shells, shells.shells.map(isFlat).map(Number));

  const keptCount = countTriangles(openMesh);
  let flippedFaceCount = 0;
  let looseFaceCount = 0;
  for (let triangle = 0; triangle < keptCount; triangle++) {
    looseFaceCount += isLoose[triangle];
    flippedFaceCount += isLoose[triangle] ? 0 : isReversed[triangle] ^ isInverted[triangle];
  }
  // Sheets are no solid. They stay open, so that the check keeps reporting them.
  if (isMostlyFlat) {
    return { mesh: openMesh, flippedFaceCount: 0, looseFaceCount: 0, filledGapCount: 0 };
  }
  return {
    mesh: removeTriangles(flipTriangles(filled, isInverted), isLoose).mesh,
    flippedFaceCount,
    looseFaceCount,
    filledGapCount: Math.max(0, filling.changeCount - shells.shells.filter(isFlat).length),
  };
}

/**
 * Repairs the topology of `original` in time linear in its size. The result can still be broken,
 * so check it. Faces that intersect each other are not detected.
 */
export async function repairMesh(original: ConnectedMesh): Promise<Repair> {
  const welding = weldCracks(original);
  const cleaning = removeRedundantFaces(welding.mesh);
  const pruning = removeStraySheets(cleaning.mesh);
  const separation = separateEdges(pruning.mesh);
  const { mesh, flippedFaceCount, looseFaceCount, filledGapCount } = await closeSurface(
    separation.mesh,
  );
  const addedIndices = mesh.indices.subarray(separation.mesh.indices.length - 3 * looseFaceCount);
  const highlightedIndices = addedIndices.subarray(0, 3 * MAX_HIGHLIGHT_COUNT);
  return {
    mesh: mesh.indices.length > 0 ? connectMesh(removeUnusedVertices(mesh)) : original,
    report: {
      weldedVertexCount: welding.changeCount,
      degenerateFaceCount: cleaning.changeCount - cleaning.duplicateCount,
      duplicateFaceCount: cleaning.duplicateCount,
      strayFaceCount: pruning.changeCount + looseFaceCount,
      flippedFaceCount,
      filledGapCount,
      addedFaceCount: addedIndices.length / 3,
      separatedEdgeCount: separation.changeCount,
      addedFacePoints: encodePointList(gatherVectors(mesh.positions, highlightedIndices)),
    },
  };
}
