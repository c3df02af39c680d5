import { useLingui } from '@lingui/react/macro';
import { memo, useMemo, type ComponentProps, type ReactNode } from 'react';

import { getBoundsSize3 } from '../../core/geometry/vector3';
import type { NumericParameterName } from '../../core/presets/parameter';
import {
  getModelDimensions,
  listActiveParameters,
  type ParametricModel,
  type PresetId,
} from '../../core/presets/parametricModel';
import { DEFAULT_CAMERA_ANGLES, type CameraAngles } from '../../core/rendering/camera';
import type { DisplayMesh } from '../../core/rendering/displayMesh';
import type { LengthUnit } from '../../core/units';
import { useFormat } from '../../i18n/useFormat';
import type { ModelDimension } from '../../ui/viewer/projectDimensions';
import { SolidViewer } from '../../ui/viewer/SolidViewer';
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
  'camera' | 'isLoading' | 'isSliding' | 'panelInsets' | 'layerMm'
> {
  readonly mesh: DisplayMesh | null;
  /** The model that `mesh` was built from. */
  readonly model: ParametricModel | null;
  readonly unit: LengthUnit;
  readonly showsDimensions: boolean;
  readonly selectedName: NumericParameterName | null;
  readonly onSelect: (name: NumericParameterName) => void;
}

/** The part with its overall dimensions, and that of the selected parameter. */
export const ModelViewer = memo(function ModelViewer({
  model,
  unit,
  showsDimensions,
  selectedName,
  onSelect,
  ...viewerProps
}: ModelViewerProps): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const { mesh } = viewerProps;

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
      dimensions={dimensions}
      homeAngles={model ? HOME_ANGLES[model.preset] : undefined}
      accessibilityLabel={
        mesh ? t`3D model, ${width} wide, ${depth} deep, ${height} high` : t`3D model`
      }
    />
  );
});
