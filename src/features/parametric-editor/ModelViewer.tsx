import { useLingui } from '@lingui/react/macro';
import { memo, useMemo, type ComponentProps, type ReactNode } from 'react';

import { getBoundsSize3 } from '../../core/geometry/vector3';
import type { NumericParameterName } from '../../core/presets/parameter';
import {
  getModelDimensions,
  listActiveParameters,
  type PresetId,
} from '../../core/presets/parametricModel';
import { DEFAULT_CAMERA_ANGLES, type CameraAngles } from '../../core/rendering/camera';
import type { LengthUnit } from '../../core/units';
import { useFormat } from '../../i18n/useFormat';
import type { ModelDimension } from '../../ui/viewer/projectDimensions';
import { SolidViewer } from '../../ui/viewer/SolidViewer';
import { useDesignEditor, useModelPreview } from './EditorContext';
import type { EditorTab } from './EditorTabBar';
import { getValueLabel } from './labels';
import { countFractionDigits, createParameterScale } from './parameterScale';

/** Round parts are seen from the front, which keeps their diameter level. */
const HOME_ANGLES: Readonly<Record<PresetId, CameraAngles>> = {
  l_bracket: { ...DEFAULT_CAMERA_ANGLES },
  spur_gear: { azimuthRad: 0, elevationRad: (40 * Math.PI) / 180 },
  flange: { ...DEFAULT_CAMERA_ANGLES, azimuthRad: 0 },
  enclosure: { ...DEFAULT_CAMERA_ANGLES },
};

interface ModelViewerProps extends Pick<
  ComponentProps<typeof SolidViewer>,
  'camera' | 'panelInsets' | 'layerMm'
> {
  readonly unit: LengthUnit;
  readonly tab: EditorTab;
  readonly onSelect: (name: NumericParameterName) => void;
}

interface BuiltModelViewerProps extends ModelViewerProps {
  readonly isSliding: boolean;
  readonly selectedName: NumericParameterName | null;
}

/** The part with its overall dimensions, and that of the selected parameter. */
export function ModelViewer(props: ModelViewerProps): ReactNode {
  const { isSliding, rejectedEdit, selectedName } = useDesignEditor();
  return (
    <BuiltModelViewer
      {...props}
      isSliding={isSliding && !rejectedEdit}
      selectedName={props.tab === 'dimensions' && !rejectedEdit ? selectedName : null}
    />
  );
}

/** A drag renders it for each rebuild, and not for each tick. */
const BuiltModelViewer = memo(function BuiltModelViewer({
  unit,
  tab,
  selectedName,
  onSelect,
  ...viewerProps
}: BuiltModelViewerProps): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const { solid, error } = useModelPreview();
  const mesh = solid?.mesh ?? null;
  const model = solid?.source.model;
  const showsDimensions = tab !== 'print';

  const dimensions = useMemo((): ModelDimension[] => {
    if (!model || !showsDimensions) {
      return [];
    }
    const parameterNames = listActiveParameters(model);
    const scale = createParameterScale('widthMm', unit);
    return getModelDimensions(model)
      .filter(({ name, isOverall }) => isOverall || name === selectedName)
      .map((anchor) => {
        const parameterName = parameterNames.find((name) => name === anchor.name);
        const value = scale.convertToDisplay(anchor.valueMm);
        const text = format.formatNumber(value, countFractionDigits(scale, value));
        return {
          id: anchor.name,
          anchor,
          label: anchor.kind === 'diameter' ? `Ø ${text}` : text,
          accessibilityLabel: `${t(getValueLabel(model.preset, anchor.name))}, ${text}`,
          variant: anchor.name === selectedName ? 'selected' : 'default',
          onPress: parameterName && (() => onSelect(parameterName)),
        };
      });
  }, [model, unit, showsDimensions, selectedName, onSelect, format, t]);

  const [width, depth, height] = mesh
    ? getBoundsSize3(mesh.bounds).map((sideMm) => format.formatLength(sideMm, unit))
    : [];

  return (
    <SolidViewer
      {...viewerProps}
      mesh={mesh}
      isLoading={error === null}
      dimensions={dimensions}
      homeAngles={model ? HOME_ANGLES[model.preset] : undefined}
      accessibilityLabel={
        mesh ? t`3D model, ${width} wide, ${depth} deep, ${height} high` : t`3D model`
      }
    />
  );
});
