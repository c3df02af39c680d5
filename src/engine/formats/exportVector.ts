import type { CallContext } from '../CallContext';
import { computeCutPaths } from '../contours/kerf/cutPlan';
import { EngineError } from '../protocol/EngineError';
import type { CutPath, VectorExportRequest, VectorFormat } from '../protocol/vectorApi';
import { renderDrawing } from '../rasterizer/renderDrawing';
import { formatDxf } from './dxf';
import { encodeJpeg, encodePng } from './imageEncoders';
import { packageFiles, type EncodedFile, type PackagedFile } from './packageFiles';
import { encodeTemplate } from './pdf/encodeTemplate';
import { formatSvg } from './svg';

const MIME_TYPES: Record<VectorFormat, string> = {
  svg: 'image/svg+xml',
  dxf: 'image/vnd.dxf',
  png: 'image/png',
  jpg: 'image/jpeg',
  pdf: 'application/pdf',
};

async function encodeCutPaths(
  cutPaths: readonly CutPath[],
  format: VectorFormat,
  { paths, unit, projectName, isDxfLinesOnly, paperSize = 'a4' }: VectorExportRequest,
): Promise<Uint8Array> {
  switch (format) {
    case 'svg':
      return new TextEncoder().encode(formatSvg(cutPaths, { unit, title: projectName }));
    case 'dxf':
      return new TextEncoder().encode(formatDxf(cutPaths, { unit, isLinesOnly: isDxfLinesOnly }));
    case 'pdf': {
      if (unit === 'px') {
        throw new RangeError('unit must be mm or in for the format pdf, received px');
      }
      // The real part is laid on the print, so it shows the drawing and not the cut.
      const contours = paths.filter(({ enabled }) => enabled).map(({ contour }) => contour);
      return encodeTemplate(contours, { unit, paperSize, title: projectName });
    }
    case 'png':
    case 'jpg': {
      const contours = cutPaths.map(({ contour }) => contour);
      const { image, pixelsPerInch } = renderDrawing(contours, unit);
      return (format === 'png' ? encodePng : encodeJpeg)(image, pixelsPerInch);
    }
  }
}

/** Rejects with `nothingToExport` when every path is disabled or collapsed. */
export async function exportVector(
  request: VectorExportRequest,
  context: CallContext,
): Promise<PackagedFile> {
  // Kerf is a physical length, so it has no meaning in an uncalibrated drawing.
  const cutRequest = request.unit === 'px' ? { paths: request.paths, kerfMm: 0 } : request;
  const cutPaths = await computeCutPaths(cutRequest);
  if (cutPaths.length === 0) {
    throw new EngineError(
      'nothingToExport',
      `None of ${request.paths.length} paths is enabled and remains at kerfMm ${cutRequest.kerfMm}`,
    );
  }
  const files: EncodedFile[] = [];
  for (const format of request.formats) {
    await context.reportProgress(files.length / request.formats.length);
    const bytes = await encodeCutPaths(cutPaths, format, request);
    files.push({ extension: format, mimeType: MIME_TYPES[format], bytes });
  }
  return packageFiles(request.projectName, files, request.isZipPack);
}
