import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useMemo, type ComponentProps, type ReactNode } from 'react';

import { getBoundsSize3 } from '../../core/geometry/vector3';
import { decodePointList } from '../../core/mesh/decodePointList';
import { getMeshMode } from '../../core/mesh/meshDesign';
import { useFormat } from '../../i18n/useFormat';
import type { ModelDimension } from '../../ui/viewer/projectDimensions';
import { SolidViewer } from '../../ui/viewer/SolidViewer';
import { SIZE_FIELDS } from './lengthFields';
import { createOverallAnchors } from './overallAnchors';
import type { MeshSession, MeshTab } from './useMeshSession';

const X_AXIS = 0;
const Z_AXIS = 2;
const DEPTH_LABEL = msg`Extrusion depth`;
/** More labels would cover the model. Every gap is still outlined. */
const MAX_GAP_LABEL_COUNT = 3;
/** The top holds the manifold badge, and the left the label of the selected depth. */
const MARGINS = {
  regular: { top: 44, right: 26, bottom: 22, left: 62 },
  smallPhone: { top: 36, right: 28, bottom: 14, left: 62 },
};
/** A leader rises above the model, and its label must stay below the badge. */
const LEADER_HEIGHT_PT = 38;
const LEADER_MARGINS = {
  regular: { ...MARGINS.regular, top: MARGINS.regular.top + LEADER_HEIGHT_PT },
  smallPhone: { ...MARGINS.smallPhone, top: MARGINS.smallPhone.top + LEADER_HEIGHT_PT },
};

interface MeshViewerProps extends Pick<
  ComponentProps<typeof SolidViewer>,
  'camera' | 'isLoading' | 'panelInsets'
> {
  readonly session: MeshSession;
  readonly tab: MeshTab;
  /** Layer bands replace the dimensions, and no room is left for the badge. */
  readonly showsLayers: boolean;
}

/** The solid with its overall sizes and open edges. The Check tab labels its gaps instead. */
export function MeshViewer({
  session,
  tab,
  showsLayers,
  ...viewerProps
}: MeshViewerProps): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const { design, unit, source, preview, printHelper, selectTab } = session;
  const mesh = preview.solid?.mesh ?? null;
  // The check and the preview arrive separately, and the markings fit only their own mesh.
  const check = preview.solid?.source === source ? session.meshCheck.check : null;
  const isExtrusion = getMeshMode(design) === 'extrusion';

  const openEdges = useMemo(() => check && decodePointList(check.openEdgePoints), [check]);
  const repairedTriangles = useMemo(
    () => check?.repairReport && decodePointList(check.repairReport.addedFacePoints),
    [check],
  );

  const sizeDimensions = useMemo((): ModelDimension[] => {
    if (!mesh) {
      return [];
    }
    const size = getBoundsSize3(mesh.bounds);
    return createOverallAnchors(mesh).map((anchor, axis) => {
      const isDepth = isExtrusion && axis === Z_AXIS;
      const hasField = isDepth || !isExtrusion;
      // Bare numbers would read as millimetres, and only the width has room for a unit.
      const label =
        unit === 'px' && axis === X_AXIS
          ? format.formatLength(size[axis], unit)
          : format.formatLengthValue(size[axis], unit);
      return {
        id: `size-${axis}`,
        anchor,
        label,
        accessibilityLabel: `${t(isDepth ? DEPTH_LABEL : SIZE_FIELDS[axis].label)}, ${label}`,
        variant: isDepth && tab === 'depth' ? 'selected' : 'default',
        onPress: hasField ? () => selectTab(isDepth ? 'depth' : 'size') : undefined,
      };
    });
  }, [mesh, isExtrusion, tab, unit, format, selectTab, t]);

  const gapDimensions = useMemo(
    () =>
      (check?.gaps ?? []).slice(0, MAX_GAP_LABEL_COUNT).map(({ anchor }, index): ModelDimension => {
        const ordinal = index + 1;
        return {
          id: `gap-${ordinal}`,
          anchor: { kind: 'leader', point: anchor },
          label: t`Gap ${ordinal}`,
          variant: 'danger',
        };
      }),
    [check, t],
  );

  const dimensions = tab === 'check' && gapDimensions.length > 0 ? gapDimensions : sizeDimensions;
  const hasLeader = dimensions.some(({ anchor }) => anchor.kind === 'leader');
  const margins = hasLeader ? LEADER_MARGINS : MARGINS;
  const [width, depth, height] = mesh
    ? getBoundsSize3(mesh.bounds).map((side) => format.formatLength(side, unit))
    : [];

  return (
    <SolidViewer
      {...viewerProps}
      mesh={mesh}
      dimensions={showsLayers ? undefined : dimensions}
      framedDimensions={showsLayers ? undefined : sizeDimensions}
      margins={showsLayers ? undefined : margins}
      layerMm={showsLayers ? printHelper.settings.layerMm : undefined}
      openEdges={openEdges ?? undefined}
      showsBackFaces={preview.solid?.metrics.isManifold === false}
      repairedTriangles={(tab === 'check' && repairedTriangles) || undefined}
      accessibilityLabel={
        mesh ? t`3D model, ${width} wide, ${depth} deep, ${height} high` : t`3D model`
      }
    />
  );
}
