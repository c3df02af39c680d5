import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { VectorDocument } from '../../core/vector/vectorDocument';
import type { SourceImage, ViewLabel } from '../../storage/SourceImageRepository';
import { useStorage } from '../../storage/StorageContext';
import { usePhotoImage } from '../../ui/canvas/usePhotoImage';
import { ConfirmationSheet } from '../../ui/components/ConfirmationSheet';
import { LoadingState } from '../../ui/components/LoadingState';
import { Screen } from '../../ui/components/Screen';
import type { PanelInsets } from '../../ui/components/ToolPanel';
import { TopBar } from '../../ui/components/TopBar';
import { useAndroidBack } from '../../ui/components/useAndroidBack';
import { useTheme } from '../../ui/theme';
import { CalibrationBarAction } from './CalibrationBarAction';
import { CalibrationFailure } from './CalibrationFailure';
import { CalibrationPanel } from './CalibrationPanel';
import { CalibrationCanvas } from './canvas/CalibrationCanvas';
import { TypedScaleSheet } from './TypedScaleSheet';
import { useCalibrationDraft } from './useCalibrationDraft';
import { useCalibrationSave } from './useCalibrationSave';

interface CalibrationScreenProps {
  readonly projectId: string;
  readonly viewLabel: ViewLabel;
  /** The thickness to start from while the photo has no stored calibration. */
  readonly initialThicknessMm?: number;
  readonly onBack: () => void;
  /** Without it the photo cannot be replaced, as when edits depend on it. */
  readonly onRetake?: () => void;
  /** Called when the calibration, or the choice to skip it, is stored. */
  readonly onSaved: () => void;
}

interface StoredState {
  readonly sourceImage: SourceImage;
  readonly outline: VectorDocument | null;
}

/** Sets the scale of one stored photo. It needs the dark theme. */
export function CalibrationScreen(props: CalibrationScreenProps): ReactNode {
  const { projectId, viewLabel, onBack } = props;
  const { t } = useLingui();
  const { sourceImages, vectorDocuments } = useStorage();
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ['calibration', projectId, viewLabel],
    queryFn: async (): Promise<StoredState> => ({
      sourceImage: await sourceImages.getSourceImage(projectId, viewLabel),
      outline: await vectorDocuments.getDocument(projectId),
    }),
  });

  if (data && !isFetching) {
    return <CalibrationEditor {...props} {...data} />;
  }
  if (isError) {
    return (
      <CalibrationFailure
        message={t`The project’s data couldn’t be read. Your other projects aren’t affected.`}
        action={{ label: t`Try again`, onPress: () => void refetch() }}
        onBack={onBack}
      />
    );
  }
  return (
    <Screen>
      <TopBar title={t`Set the scale`} onBack={onBack} />
      <LoadingState accessibilityLabel={t`Opening the photo`} />
    </Screen>
  );
}

function CalibrationEditor({
  projectId,
  viewLabel,
  sourceImage: { photo, calibration },
  outline,
  initialThicknessMm,
  onBack,
  onRetake,
  onSaved,
}: CalibrationScreenProps & StoredState): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { image, isUnreadable } = usePhotoImage(photo.path);
  const model = useCalibrationDraft(
    photo,
    calibration ?? { reference: { method: 'none' }, thicknessMm: initialThicknessMm ?? null },
  );
  const save = useCalibrationSave(projectId, viewLabel, outline, onSaved);
  const [panelInsets, setPanelInsets] = useState<PanelInsets | null>(null);
  const [isConfirmingExit, setIsConfirmingExit] = useState(false);
  const requestExit = (): void => (model.draft.hasEdits ? setIsConfirmingExit(true) : onBack());
  useAndroidBack(true, requestExit);

  if (isUnreadable) {
    return (
      <CalibrationFailure
        message={
          onRetake
            ? t`Its file is missing or damaged. Take the photo again.`
            : t`Its file is missing or damaged. Your drawing keeps its current size.`
        }
        action={
          onRetake
            ? { label: t`Retake`, onPress: onRetake }
            : { label: t`Back to editor`, onPress: onBack }
        }
        onBack={onBack}
      />
    );
  }

  return (
    <Screen
      overlays={
        <>
          <TypedScaleSheet save={save} onKeep={onBack} />
          <ConfirmationSheet
            isOpen={isConfirmingExit}
            title={t`Leave without saving?`}
            message={t`The points that you moved and the lengths that you typed will be lost.`}
            confirmLabel={t`Discard changes`}
            cancelLabel={t`Keep editing`}
            isDestructive
            onConfirm={onBack}
            onCancel={() => setIsConfirmingExit(false)}
          />
        </>
      }
    >
      <CalibrationCanvas model={model} photo={photo} image={image} panelInsets={panelInsets} />
      {/* Opaque, because the photo's edge would show through a translucent bar as a stripe. */}
      <View style={{ backgroundColor: colors.background }}>
        <TopBar
          title={t`Set the scale`}
          onBack={requestExit}
          action={<CalibrationBarAction model={model} onRetake={onRetake} />}
        />
      </View>
      <CalibrationPanel
        model={model}
        save={save}
        onCancel={calibration ? onBack : undefined}
        onInsetsChange={setPanelInsets}
      />
    </Screen>
  );
}
