import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { computeBounds } from '../../../core/geometry/bounds';
import { useEngine } from '../../../engine/client/EngineContext';
import type { VectorFormat } from '../../../engine/protocol/vectorApi';
import { useFormat } from '../../../i18n/useFormat';
import { usePreferences } from '../../../storage/StorageContext';
import { DimensionedDrawing } from '../../../ui/canvas/DimensionedDrawing';
import { InlineNotice } from '../../../ui/components/InlineNotice';
import { SettingsRow } from '../../../ui/components/SettingsRow';
import { Switch } from '../../../ui/components/Switch';
import type { FormatChoice } from '../ExportOptionsForm';
import { ExportScreen } from '../ExportScreen';
import { useExportOptions } from '../useExportOptions';
import type { VectorExportSource } from './useVectorExportSource';

const FORMAT_CHOICES: readonly FormatChoice<VectorFormat>[] = [
  { format: 'svg', detail: msg`Laser and vinyl cutters` },
  { format: 'dxf', detail: msg`CNC routers and CAD` },
  { format: 'png', detail: msg`Picture, transparent` },
  { format: 'jpg', detail: msg`Picture, small file` },
];

interface VectorExportProps {
  readonly source: VectorExportSource;
  readonly onCalibrate: () => void;
  readonly onClose: () => void;
}

export function VectorExport({ source, onCalibrate, onClose }: VectorExportProps): ReactNode {
  const { project, isCalibrated, cutRequest, cutPlan } = source;
  const { t } = useLingui();
  const { formatLength } = useFormat();
  const engine = useEngine();
  const options = useExportOptions<VectorFormat>('dxf', usePreferences().units);
  const [isDxfLinesOnly, setIsDxfLinesOnly] = useState(false);
  const contours = useMemo(() => cutPlan.cutPaths.map(({ contour }) => contour), [cutPlan]);
  const bounds = useMemo(() => computeBounds(contours), [contours]);

  const { formats, isZipPack } = options;
  const unit = isCalibrated ? options.unit : 'px';
  const kerf = formatLength(cutRequest.kerfMm, unit, 'fine');
  const isKerfApplied =
    cutRequest.kerfMm > 0 &&
    cutRequest.paths.some((path) => path.enabled && path.kerfMode !== 'none');
  const collapsedCount = cutPlan.collapsedPathIds.length;

  const notices = (
    <>
      {collapsedCount > 0 && (
        <InlineNotice
          tone="warning"
          message={t`${plural(collapsedCount, {
            one: '# contour is too small for this kerf and is left out.',
            other: '# contours are too small for this kerf and are left out.',
          })}`}
        />
      )}
      {isKerfApplied && (
        <InlineNotice
          tone="info"
          message={t`The ${kerf} kerf is included. Cut on the line, with no offset in your cutting software.`}
        />
      )}
    </>
  );

  const hasDxf = formats.includes('dxf');
  const linesOnlyRow = (
    <SettingsRow
      title={t`Lines-only DXF`}
      detail={t`For programs that drop arcs`}
      control={
        <Switch
          accessibilityLabel={t`Lines-only DXF`}
          isOn={isDxfLinesOnly && hasDxf}
          isDisabled={!hasDxf}
          onChange={setIsDxfLinesOnly}
        />
      }
    />
  );

  return (
    <ExportScreen
      project={project}
      choices={FORMAT_CHOICES}
      options={options}
      isCalibrated={isCalibrated}
      formatRow={linesOnlyRow}
      preview={
        <DimensionedDrawing contours={contours} unit={unit} style={StyleSheet.absoluteFill} />
      }
      notices={notices}
      longestDimension={formatLength(Math.max(bounds.width, bounds.height), unit)}
      createFile={(callOptions) =>
        engine.call(
          'exportVector',
          { ...cutRequest, projectName: project.name, formats, isZipPack, unit, isDxfLinesOnly },
          callOptions,
        )
      }
      onCalibrate={onCalibrate}
      onClose={onClose}
    />
  );
}
