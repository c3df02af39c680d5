import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DEFAULT_PAPER_SIZES } from '../../../core/calibration/calibration';
import { computeBounds } from '../../../core/geometry/bounds';
import {
  countPages,
  layoutTemplate,
  MAX_TEMPLATE_PAGE_COUNT,
} from '../../../core/vector/templateLayout';
import type { VectorFormat } from '../../../engine/protocol/vectorApi';
import { useFormat } from '../../../i18n/useFormat';
import { usePreferences } from '../../../storage/StorageContext';
import { DimensionedDrawing } from '../../../ui/canvas/DimensionedDrawing';
import { InlineNotice } from '../../../ui/components/InlineNotice';
import type { FormatChoice } from '../ExportOptionsForm';
import { ExportScreen } from '../ExportScreen';
import { useExporter } from '../useExporter';
import { useExportOptions } from '../useExportOptions';
import { CutNotices } from './CutNotices';
import { PaperRow } from './PaperRow';
import { SwitchRow } from './SwitchRow';
import { applyBitOffsetChoice, type VectorExportSource } from './useVectorExportSource';

const FORMAT_CHOICES: readonly FormatChoice<VectorFormat>[] = [
  { format: 'svg', detail: msg`Laser and vinyl cutters` },
  { format: 'dxf', detail: msg`Lasers, CNC and CAD` },
];

const PICTURE_CHOICES: readonly FormatChoice<VectorFormat>[] = [
  { format: 'pdf', detail: msg`Full-size print` },
  { format: 'png', detail: msg`Transparent` },
  { format: 'jpg', detail: msg`Small file` },
];

/** Keeps small holes legible, and the formats, the units and ZIP pack in view at 390 × 844. */
const PREVIEW_HEIGHT = 288;

interface VectorExportProps {
  readonly source: VectorExportSource;
  readonly hasBitOffset: boolean;
  readonly onBitOffsetChange: (hasBitOffset: boolean) => void;
  readonly onCalibrate: () => void;
  readonly onClose: () => void;
}

export function VectorExport({
  source,
  hasBitOffset,
  onBitOffsetChange,
  ...navigation
}: VectorExportProps): ReactNode {
  const { project, isCalibrated, savedRequest, cutRequest, cutPlan } = source;
  const { t } = useLingui();
  const { formatLength } = useFormat();
  const { units } = usePreferences();
  const exportFile = useExporter();
  const options = useExportOptions(source.defaultFormat, units);
  const [isDxfLinesOnly, setIsDxfLinesOnly] = useState(false);
  const [paperSize, setPaperSize] = useState(DEFAULT_PAPER_SIZES[units]);
  const [acceptsCrossings, setAcceptsCrossings] = useState(false);
  const cutContours = useMemo(() => cutPlan.cutPaths.map(({ contour }) => contour), [cutPlan]);
  const drawnContours = useMemo(
    () => cutRequest.paths.filter(({ enabled }) => enabled).map(({ contour }) => contour),
    [cutRequest],
  );

  const { formats, isZipPack } = options;
  const unit = isCalibrated ? options.unit : 'px';
  const hasDxf = formats.includes('dxf');
  const hasPdf = formats.includes('pdf');
  const isPdfOnly = hasPdf && formats.length === 1;
  const contours = isPdfOnly ? drawnContours : cutContours;
  const bounds = useMemo(() => computeBounds(contours), [contours]);
  const pageCount = hasPdf
    ? countPages(layoutTemplate(computeBounds(drawnContours), paperSize))
    : 0;
  const hasTooManyPages = pageCount > MAX_TEMPLATE_PAGE_COUNT;
  const isBlockedByCrossings = cutPlan.crossings.length > 0 && !acceptsCrossings;

  function getObstacle(): string | undefined {
    if (hasPdf && !isCalibrated) {
      return t`A full-size print needs a scale. Calibrate first.`;
    }
    if (hasTooManyPages) {
      return t`This part is too large to print at full size. Choose another format.`;
    }
    return isBlockedByCrossings ? t`Fix the crossing, or choose “Allow” above.` : undefined;
  }

  const allowAction = { label: t`Allow`, onPress: () => setAcceptsCrossings(true) };
  const notices = (
    <>
      {cutPlan.crossings.length > 0 && (
        <InlineNotice
          tone="error"
          title={t`Lines cross at the red marks`}
          message={t`The part won’t be cut in one piece.`}
          action={acceptsCrossings ? undefined : allowAction}
        />
      )}
      {!isPdfOnly && <CutNotices source={source} unit={unit} />}
    </>
  );
  const printNotice = hasPdf && isCalibrated && !hasTooManyPages && (
    <InlineNotice
      tone="info"
      message={t`Print at 100% and check the 100\u00a0mm bar. The PDF has no kerf, so the real part should cover it.`}
    />
  );

  // An array, because the list draws a divider between its direct children.
  const formatRows = [
    hasPdf && isCalibrated && (
      <PaperRow key="paper" paperSize={paperSize} pageCount={pageCount} onChange={setPaperSize} />
    ),
    cutRequest.router && !isPdfOnly && (
      <SwitchRow
        key="bitOffset"
        title={t`Offset for the bit`}
        detail={t`Switch off if your CAM software does it`}
        isOn={hasBitOffset}
        onChange={onBitOffsetChange}
      />
    ),
    hasDxf && (
      <SwitchRow
        key="linesOnly"
        title={t`Lines-only DXF`}
        detail={t`For programs that drop arcs`}
        isOn={isDxfLinesOnly}
        onChange={setIsDxfLinesOnly}
      />
    ),
  ];
  const fileRequest = applyBitOffsetChoice(savedRequest, hasBitOffset);
  const fileOptions = { formats, isZipPack, unit, isDxfLinesOnly, paperSize } as const;

  return (
    <ExportScreen
      {...navigation}
      project={project}
      choices={FORMAT_CHOICES}
      minorChoices={PICTURE_CHOICES}
      options={options}
      isCalibrated={isCalibrated}
      formatRow={formatRows}
      preview={
        <DimensionedDrawing
          contours={contours}
          faultPoints={cutPlan.crossings}
          unit={unit}
          style={StyleSheet.absoluteFill}
        />
      }
      previewHeight={PREVIEW_HEIGHT}
      notices={notices}
      formatNotice={printNotice}
      obstacle={getObstacle()}
      longestDimension={formatLength(Math.max(bounds.width, bounds.height), unit)}
      createFile={(callOptions) =>
        exportFile(
          'exportVector',
          { ...fileRequest, ...fileOptions, projectName: project.name },
          callOptions,
        )
      }
    />
  );
}
