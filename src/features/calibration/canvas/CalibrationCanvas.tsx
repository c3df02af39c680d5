import type { SkImage } from '@shopify/react-native-skia';
import { useCallback, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';

import type { PhotoInfo } from '../../../core/calibration/calibration';
import type { Point } from '../../../core/geometry/point';
import { DimensionedCanvas } from '../../../ui/canvas/DimensionedCanvas';
import { EMPTY_PATH_DATA } from '../../../ui/canvas/pathData';
import { PhotoLayer } from '../../../ui/canvas/PhotoLayer';
import { useViewportGesture } from '../../../ui/canvas/useViewportGesture';
import { mapFromScreen, mapToScreen, type ScreenPoint } from '../../../ui/canvas/viewTransform';
import type { PanelInsets } from '../../../ui/components/ToolPanel';
import { useTheme } from '../../../ui/theme';
import { hasThicknessProblem } from '../evaluateDraft';
import { convertToPoint, findCandidateAt } from '../outlines';
import { isUnplaced } from '../placement';
import type { CalibrationModel } from '../useCalibrationDraft';
import { DimensionHalo } from './DimensionHalo';
import { HandleList } from './HandleList';
import { Magnifier } from './Magnifier';
import { formatOutline, OutlineLayer } from './OutlineLayer';
import { useHandleDrag } from './useHandleDrag';
import { useHandleTap } from './useHandleTap';
import { usePhotoViewport } from './usePhotoViewport';
import { useReferenceDimensions } from './useReferenceDimensions';

interface CalibrationCanvasProps {
  readonly model: CalibrationModel;
  readonly photo: PhotoInfo;
  readonly image: SkImage | null;
  /** Null until the panel is measured. */
  readonly panelInsets: PanelInsets | null;
}

/** The photo with the reference's handles. Its content space is photo pixels. */
export function CalibrationCanvas({
  model: { draft, evaluation, isSearching, alternatives, dispatch },
  photo,
  image,
  panelInsets,
}: CalibrationCanvasProps): ReactNode {
  const { colors } = useTheme();
  const { viewport, frame } = usePhotoViewport(photo, draft, panelInsets);
  const { transform, getTransform } = viewport;
  const placement = draft.placements[draft.kind];
  const points = useMemo(
    () => (isSearching ? [] : placement.points.map(convertToPoint)),
    [isSearching, placement.points],
  );

  const moveHandle = useCallback(
    (index: number, { x, y }: Point) =>
      dispatch({ type: 'moveHandle', index, point: { xPx: x, yPx: y } }),
    [dispatch],
  );
  const selectHandle = useCallback(
    (index: number | null) => dispatch({ type: 'selectHandle', index }),
    [dispatch],
  );
  const selectCandidateAt = useCallback(
    (screenPoint: ScreenPoint) => {
      const { x, y } = mapFromScreen(getTransform(), screenPoint);
      const candidate = findCandidateAt(alternatives, { xPx: x, yPx: y });
      if (candidate) {
        dispatch({ type: 'selectCandidate', candidate });
      }
    },
    [alternatives, dispatch, getTransform],
  );
  const { handles, dragHandler } = useHandleDrag({ viewport, photo, points, onMove: moveHandle });
  const tapHandle = useHandleTap({
    handles,
    viewport,
    photo,
    points,
    selectedIndex: draft.selectedIndex,
    onSelect: selectHandle,
    onMove: moveHandle,
  });
  const onTap = useCallback(
    (screenPoint: ScreenPoint) => {
      if (!tapHandle(screenPoint)) {
        selectCandidateAt(screenPoint);
      }
    },
    [selectCandidateAt, tapHandle],
  );
  const gesture = useViewportGesture(viewport, { dragHandler, onTap });

  const { screenPoints } = handles;
  const outline = useDerivedValue(() => formatOutline(screenPoints.get()));
  const alternativeCorners = alternatives.map(({ corners }) => corners.map(convertToPoint));
  const alternativeOutlines = useDerivedValue(() =>
    alternativeCorners.reduce(
      (pathData, corners) =>
        pathData + formatOutline(corners.map((corner) => mapToScreen(transform.get(), corner))),
      EMPTY_PATH_DATA,
    ),
  );
  const reference = evaluation.status === 'valid' ? evaluation.calibration.reference : null;
  const { dimensions, geometries } = useReferenceDimensions(reference, photo, screenPoints);

  const isMisplaced = evaluation.status === 'invalid' && !hasThicknessProblem(evaluation);
  const placedColor = isMisplaced ? colors.danger : colors.accent;
  const color = isUnplaced(placement) ? colors.text : placedColor;
  const photoLayer = image && <PhotoLayer viewport={viewport} image={image} photo={photo} />;

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={[styles.canvas, { direction: 'ltr' }, !panelInsets && styles.unmeasured]}
      >
        <DimensionedCanvas dimensions={dimensions} geometries={geometries}>
          {photoLayer}
          <DimensionHalo geometries={geometries} />
          <OutlineLayer path={alternativeOutlines} color={colors.text} isDashed />
          <OutlineLayer path={outline} color={color} isDashed={isUnplaced(placement)} />
        </DimensionedCanvas>
        <HandleList
          handles={handles}
          photo={photo}
          points={points}
          color={color}
          onMove={moveHandle}
        />
        <Magnifier handles={handles} frame={frame} outlineColor={colors.accent}>
          {photoLayer}
        </Magnifier>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', inset: 0 },
  unmeasured: { opacity: 0 },
});
