import { gatherVectors } from '../../../core/rendering/displayMesh';
import type { RepairReport } from '../../protocol/meshApi';
import { loadManifold } from '../../solids/manifoldModule';
import { encodePointList, MAX_HIGHLIGHT_COUNT } from '../checkMesh';
import type { LinkedMesh } from '../edgeRings';
import { computeFaces, type Faces } from '../faces';
import { findInvertedShells, findShells, type Shell, type Shells } from '../shells';
import { connectMesh, pairHalfEdges, type ConnectedMesh } from '../topology';
import { removeUnusedVertices } from '../TriangleMesh';
import { fillHoles } from './fillHoles';
import { flipCaps } from './flipCaps';
import { findReversedTriangles, flipTriangles } from './orientFaces';
import { removeRedundantFaces, removeStraySheets } from './removeFaces';
import { removeTriangles } from './RepairStep';
import { separateEdges } from './separateEdges';
import { weldCracks } from './weldCracks';

/** Volume relative to area^1.5. A 100 mm plate of 0.01 mm has 3.5e-5. */
const MAX_FLAT_RELATIVE_VOLUME = 1e-6;

interface Repair {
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

/** Counts among the faces that existed before the filling, which are those of `isReversed`. */
function countChangedFaces(
  isReversed: Uint8Array,
  isInverted: Uint8Array,
  isLoose: Uint8Array,
): Pick<ClosedSurface, 'flippedFaceCount' | 'looseFaceCount'> {
  let flippedFaceCount = 0;
  let looseFaceCount = 0;
  for (let triangle = 0; triangle < isReversed.length; triangle++) {
    looseFaceCount += isLoose[triangle];
    flippedFaceCount += isLoose[triangle] ? 0 : isReversed[triangle] ^ isInverted[triangle];
  }
  return { flippedFaceCount, looseFaceCount };
}

interface ClosedSurface extends Pick<RepairReport, 'flippedFaceCount' | 'filledGapCount'> {
  readonly mesh: LinkedMesh;
  readonly faces: Faces;
  readonly looseFaceCount: number;
}

/** Closes the holes of `openMesh`, turns its shells outward and drops those without volume. */
async function closeSurface(openMesh: LinkedMesh): Promise<ClosedSurface> {
  const isReversed = findReversedTriangles(openMesh);
  const oriented = flipTriangles(openMesh, isReversed);
  const filling = fillHoles(oriented, await loadManifold());
  const { mesh: filled, faces } = flipCaps(filling.mesh);
  const shells = findShells(filled, faces);
  const flatArea = sumOverShells(shells.shells.filter(isFlat), 'area');
  const isMostlyFlat = flatArea > sumOverShells(shells.shells, 'area') / 2;
  const isInverted = spreadToTriangles(shells, findReversedShells(filled, shells));
  const isLoose = spreadToTriangles(shells, shells.shells.map(isFlat).map(Number));

  // Sheets are no solid. They stay open, so that the check keeps reporting them.
  if (isMostlyFlat) {
    return {
      mesh: openMesh,
      faces: computeFaces(openMesh),
      flippedFaceCount: 0,
      looseFaceCount: 0,
      filledGapCount: 0,
    };
  }
  const { mesh } = removeTriangles(flipTriangles(filled, isInverted), isLoose);
  return {
    mesh,
    faces: mesh === filled ? faces : computeFaces(mesh),
    ...countChangedFaces(isReversed, isInverted, isLoose),
    filledGapCount: Math.max(0, filling.changeCount - shells.shells.filter(isFlat).length),
  };
}

/** Only a new vertex can coincide with another, so only then is the mesh welded again. */
function connectResult(mesh: LinkedMesh, faces: Faces, original: ConnectedMesh): ConnectedMesh {
  if (mesh.indices.length === 0) {
    return original;
  }
  const compacted = removeUnusedVertices(mesh);
  return mesh.positions.length > original.positions.length
    ? connectMesh(compacted)
    : pairHalfEdges({ ...compacted, rings: mesh.rings }, faces);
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
  const { mesh, faces, flippedFaceCount, looseFaceCount, filledGapCount } = await closeSurface(
    separation.mesh,
  );
  const addedIndices = mesh.indices.subarray(separation.mesh.indices.length - 3 * looseFaceCount);
  const highlightedIndices = addedIndices.subarray(0, 3 * MAX_HIGHLIGHT_COUNT);
  return {
    mesh: connectResult(mesh, faces, original),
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
