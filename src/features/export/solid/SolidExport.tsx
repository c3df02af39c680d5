import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { getBoundsSize3 } from '../../../core/geometry/vector3';
import { MAX_STEP_TRIANGLE_COUNT } from '../../../core/mesh/meshLimits';
import type { SolidFormat } from '../../../engine/protocol/solidApi';
import { useFormat } from '../../../i18n/useFormat';
import type { FormatChoice } from '../ExportOptionsForm';
import { ExportScreen } from '../ExportScreen';
import { useExporter } from '../useExporter';
import { useExportOptions } from '../useExportOptions';
import { BrokenMeshSheet } from './BrokenMeshSheet';
import { SolidSummary } from './SolidSummary';
import type { SolidExportSource } from './useSolidExportSource';

const FORMAT_CHOICES: readonly FormatChoice<SolidFormat>[] = [
  { format: 'stl', detail: msg`Any slicer` },
  { format: '3mf', detail: msg`Slicers, keeps units` },
  { format: 'step', detail: msg`CAD programs` },
  { format: 'scad', detail: msg`Editable script` },
  { format: 'obj', detail: msg`3D modelling` },
  { format: 'glb', detail: msg`Web and AR viewers` },
  { format: 'png', detail: msg`Picture, transparent` },
  { format: 'jpg', detail: msg`Picture, small file` },
];

/** An imported mesh has no solid model, so these formats hold its triangles. */
const IMPORT_FORMAT_DETAILS: Readonly<Partial<Record<SolidFormat, MessageDescriptor>>> = {
  step: msg`Faceted, for CAD`,
  scad: msg`One polyhedron`,
};

const IMPORT_FORMAT_CHOICES = FORMAT_CHOICES.map(({ format, detail }) => ({
  format,
  detail: IMPORT_FORMAT_DETAILS[format] ?? detail,
}));

const PREVIEW_HEIGHT = 168;

const UNITLESS_FORMATS: readonly SolidFormat[] = ['stl', 'obj', 'scad'];

export interface SolidExportNavigation {
  /** Needed for a project that can be uncalibrated. */
  readonly onCalibrate?: () => void;
  readonly onClose: () => void;
}

interface SolidExportProps extends SolidExportNavigation {
  readonly source: SolidExportSource;
}

export function SolidExport({ source, onCalibrate, onClose }: SolidExportProps): ReactNode {
  const { project, solid, isCalibrated, metrics } = source;
  const { t } = useLingui();
  const { formatCount, formatLength } = useFormat();
  const exportFile = useExporter();
  // Not the display unit: slicers read a unitless file as millimetres.
  const options = useExportOptions(source.defaultFormat, 'mm');
  const { formats, isZipPack } = options;
  const unit = isCalibrated ? options.unit : 'px';
  const isImported = solid.kind === 'imported';
  const triangleCount = formatCount(metrics.triangleCount);
  const maxTriangleCount = formatCount(MAX_STEP_TRIANGLE_COUNT);
  const exceedsStepLimit =
    isImported && formats.includes('step') && metrics.triangleCount > MAX_STEP_TRIANGLE_COUNT;

  function describeFileUnit(): string | undefined {
    const formatNames = UNITLESS_FORMATS.filter((format) => formats.includes(format))
      .map((format) => format.toUpperCase())
      .join(', ');
    if (formatNames === '') {
      return formats.includes('glb') ? t`GLB is always in metres` : undefined;
    }
    return unit === 'in'
      ? t`${formatNames} written in inches. Slicers assume mm.`
      : t`${formatNames} written in mm`;
  }

  return (
    <ExportScreen
      project={project}
      choices={isImported ? IMPORT_FORMAT_CHOICES : FORMAT_CHOICES}
      options={options}
      isCalibrated={isCalibrated}
      unitDetail={describeFileUnit()}
      preview={<SolidSummary source={source} unit={unit} />}
      previewHeight={PREVIEW_HEIGHT}
      obstacle={
        exceedsStepLimit
          ? t`STEP holds up to ${maxTriangleCount} triangles, and this mesh has ${triangleCount}. Use STL or 3MF instead.`
          : undefined
      }
      overlays={<BrokenMeshSheet metrics={metrics} onCancel={onClose} />}
      longestDimension={formatLength(Math.max(...getBoundsSize3(metrics.bounds)), unit)}
      createFile={(callOptions) =>
        exportFile(
          'exportSolid',
          { source: solid, projectName: project.name, formats, isZipPack, unit },
          callOptions,
        )
      }
      onCalibrate={onCalibrate}
      onClose={onClose}
    />
  );
}
