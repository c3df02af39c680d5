import { MAX_STEP_TRIANGLE_COUNT } from '../../../core/mesh/meshLimits';
import { convertToUnit } from '../../../core/units';
import type { CallContext } from '../../CallContext';
import { memoizeInitializer } from '../../memoizeInitializer';
import { connectMesh } from '../../meshes/topology';
import { countTriangles, mergeMeshes, scaleMesh, type NamedMesh } from '../../meshes/TriangleMesh';
import type { RgbaImage } from '../../photos/RgbaImage';
import { EngineError } from '../../protocol/EngineError';
import type { SolidExportRequest, SolidFormat } from '../../protocol/solidApi';
import { renderSolidPicture } from '../../rasterizer/solid/renderSolid';
import { evaluateBodies } from '../../solids/evaluateCsg';
import { SolidResolver, type ResolvedSource } from '../../solids/SolidResolver';
import { buildSourceBodies } from '../../solids/solidSource';
import { EXPORT_TESSELLATION } from '../../solids/tessellation';
import { APPLICATION_NAME } from '../applicationName';
import { encodeJpeg, encodePng } from '../imageEncoders';
import { packageFiles, type EncodedFile, type PackagedFile } from '../packageFiles';
import { toSingleLine } from '../projectTitle';
import { encodeGlb } from './glb';
import { formatObj } from './obj';
import { formatScad } from './scad/formatScad';
import { formatFacetedStep } from './step/facetedStep';
import { encodeStl } from './stl';
import { encode3mf } from './threeMf';

const MIME_TYPES: Record<SolidFormat, string> = {
  stl: 'model/stl',
  '3mf': 'model/3mf',
  step: 'model/step',
  scad: 'application/x-openscad',
  obj: 'model/obj',
  glb: 'model/gltf-binary',
  png: 'image/png',
  jpg: 'image/jpeg',
};

/** STEP's share of the progress bar relative to another format; it starts OpenCascade. */
const STEP_PROGRESS_WEIGHT = 8;

interface SolidExport {
  readonly request: SolidExportRequest;
  readonly context: CallContext;
  readonly source: ResolvedSource;
  /** In millimetres. */
  readonly meshes: readonly NamedMesh[];
  readonly getPicture: () => Promise<RgbaImage>;
}

function getProgressWeight(format: SolidFormat): number {
  return format === 'step' ? STEP_PROGRESS_WEIGHT : 1;
}

async function encodeFormat(
  format: SolidFormat,
  { request, context, source, meshes, getPicture }: SolidExport,
  reportProgress: CallContext['reportProgress'],
): Promise<Uint8Array> {
  const { unit } = request;
  const title = toSingleLine(request.projectName);
  const description = `${APPLICATION_NAME} export, unit: ${unit}`;
  const convertMeshes = (): NamedMesh[] =>
    meshes.map(({ name, mesh }) => ({ name, mesh: scaleMesh(mesh, convertToUnit(1, unit)) }));
  switch (format) {
    case 'stl':
      return encodeStl(mergeMeshes(convertMeshes().map(({ mesh }) => mesh)), description);
    case 'obj':
      return new TextEncoder().encode(formatObj(convertMeshes(), description));
    case '3mf':
      return encode3mf(convertMeshes(), { title, unit });
    case 'glb':
      return encodeGlb(meshes, title);
    case 'scad':
      return new TextEncoder().encode(formatScad(source, { title, description, unit }));
    case 'step':
      return source.kind === 'imported'
        ? new TextEncoder().encode(formatFacetedStep(source.mesh, { title, unit }))
        : context.runModule('step', { bodies: buildSourceBodies(source), unit }, reportProgress);
    case 'png':
      return encodePng(await getPicture());
    case 'jpg':
      return encodeJpeg(await getPicture());
  }
}

function assertStepLimit(source: ResolvedSource): void {
  const triangleCount = source.kind === 'imported' ? countTriangles(source.mesh) : 0;
  if (triangleCount > MAX_STEP_TRIANGLE_COUNT) {
    throw new EngineError(
      'meshTooLargeForStep',
      `triangleCount must be at most ${MAX_STEP_TRIANGLE_COUNT}, received ${triangleCount}`,
    );
  }
}

export async function exportSolid(
  request: SolidExportRequest,
  context: CallContext,
  resolver = new SolidResolver(),
): Promise<PackagedFile> {
  const source = await resolver.resolveSource(request.source, context);
  if (request.formats.includes('step')) {
    assertStepLimit(source);
  }
  const meshes =
    source.kind === 'imported'
      ? [{ name: 'mesh', mesh: source.mesh }]
      : await evaluateBodies(buildSourceBodies(source), EXPORT_TESSELLATION);
  const getPicture = memoizeInitializer(async () =>
    renderSolidPicture(
      source.kind === 'imported'
        ? await source.getDisplayMesh()
        : connectMesh(mergeMeshes(meshes.map(({ mesh }) => mesh))),
    ),
  );
  const solidExport = { request, context, source, meshes, getPicture };

  const totalWeight = request.formats.reduce((sum, format) => sum + getProgressWeight(format), 0);
  const files: EncodedFile[] = [];
  let completedWeight = 0;
  for (const format of request.formats) {
    const reportFormatProgress = (fraction: number): Promise<void> =>
      context.reportProgress(
        (completedWeight + fraction * getProgressWeight(format)) / totalWeight,
      );
    await reportFormatProgress(0);
    const bytes = await encodeFormat(format, solidExport, reportFormatProgress);
    files.push({ extension: format, mimeType: MIME_TYPES[format], bytes });
    completedWeight += getProgressWeight(format);
  }
  return packageFiles(request.projectName, files, request.isZipPack);
}
