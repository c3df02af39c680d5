import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';

import type { MeshCheck, RepairReport } from '../../../engine/protocol/meshApi';

interface DefectText {
  readonly title: MessageDescriptor;
  readonly detail: MessageDescriptor;
}

/** Names the most serious defect of a mesh that is not manifold. */
export function describeDefect(check: MeshCheck): DefectText {
  const { gapCount, conflictingEdgeCount, invertedShellCount } = check;
  const detail = msg`A slicer may skip or misprint these areas.`;
  if (gapCount > 0) {
    const title = msg`${plural(gapCount, { one: 'The surface has # gap', other: 'The surface has # gaps' })}`;
    return { title, detail };
  }
  if (conflictingEdgeCount > 0) {
    const title = msg`${plural(conflictingEdgeCount, { one: 'Faces conflict at # edge', other: 'Faces conflict at # edges' })}`;
    return { title, detail };
  }
  if (invertedShellCount > 0) {
    return { title: msg`The surface is inside out`, detail };
  }
  return { title: msg`The mesh has no volume`, detail: msg`A slicer can’t print a flat surface.` };
}

/** Returns one sentence for each kind of change that the repair made. */
export function describeRepair(report: RepairReport): MessageDescriptor[] {
  const { filledGapCount, weldedVertexCount, flippedFaceCount, separatedEdgeCount } = report;
  const { degenerateFaceCount, duplicateFaceCount, strayFaceCount } = report;
  const sentences: [count: number, sentence: MessageDescriptor][] = [
    [
      filledGapCount,
      msg`${plural(filledGapCount, { one: '# gap closed.', other: '# gaps closed.' })}`,
    ],
    [
      weldedVertexCount,
      msg`${plural(weldedVertexCount, { one: '# point welded.', other: '# points welded.' })}`,
    ],
    [
      flippedFaceCount,
      msg`${plural(flippedFaceCount, { one: '# face turned outward.', other: '# faces turned outward.' })}`,
    ],
    [
      degenerateFaceCount,
      msg`${plural(degenerateFaceCount, { one: '# collapsed face removed.', other: '# collapsed faces removed.' })}`,
    ],
    [
      duplicateFaceCount,
      msg`${plural(duplicateFaceCount, { one: '# duplicate face removed.', other: '# duplicate faces removed.' })}`,
    ],
    [
      strayFaceCount,
      msg`${plural(strayFaceCount, { one: '# stray face removed.', other: '# stray faces removed.' })}`,
    ],
    [
      separatedEdgeCount,
      msg`${plural(separatedEdgeCount, { one: '# shared edge separated.', other: '# shared edges separated.' })}`,
    ],
  ];
  return sentences.filter(([count]) => count > 0).map(([, sentence]) => sentence);
}
