import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { clamp } from 'react-native-reanimated';

import type { Project } from '../../storage/ProjectRepository';
import { RulerArtwork } from '../../ui/artwork/RulerArtwork';
import { BottomPanel } from '../../ui/components/BottomPanel';
import { ConfirmationSheet } from '../../ui/components/ConfirmationSheet';
import { InlineNotice } from '../../ui/components/InlineNotice';
import { MAX_CONTENT_WIDTH, radius, spacing, useLayout, useTheme } from '../../ui/theme';
import { ExportActions } from './ExportActions';
import { ExportFrame } from './ExportFrame';
import { ExportOptionsForm, type ExportOptionsFormProps } from './ExportOptionsForm';
import { useExportFlow, type FileCreator } from './useExportFlow';

/** The preview takes up the difference between the screen's height and this one. */
const DESIGN_HEIGHT = 844;
const SHORT_PREVIEW_HEIGHT = 140;
const MIN_PREVIEW_HEIGHT = 168;
const MAX_PREVIEW_HEIGHT = 400;

interface ExportScreenProps<Format extends string> extends ExportOptionsFormProps<Format> {
  readonly project: Project;
  /** Fills the preview card. */
  readonly preview: ReactNode;
  /** The card's height on a screen of `DESIGN_HEIGHT`. */
  readonly previewHeight: number;
  readonly notices?: ReactNode;
  /** Says why the selected formats cannot be written, and disables the export. */
  readonly obstacle?: string;
  readonly overlays?: ReactNode;
  /** The formatted dimension that the accuracy reminder asks the user to check. */
  readonly longestDimension: string;
  readonly createFile: FileCreator;
  readonly onCalibrate?: () => void;
  readonly onClose: () => void;
}

/** The export screen of any project type, which supplies its formats, preview and file. */
export function ExportScreen<Format extends string>({
  project,
  preview,
  previewHeight,
  notices,
  obstacle,
  overlays,
  longestDimension,
  createFile,
  onCalibrate,
  onClose,
  ...formProps
}: ExportScreenProps<Format>): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { height, isShort, isTablet, isLargeText, panelPadding, sideInset } = useLayout();
  const flow = useExportFlow(project, createFile);
  const [panelHeight, setPanelHeight] = useState(0);
  const isBusy = flow.state.step === 'creating' || flow.state.step === 'delivering';
  const cardHeight = isShort
    ? SHORT_PREVIEW_HEIGHT
    : clamp(previewHeight + height - DESIGN_HEIGHT, MIN_PREVIEW_HEIGHT, MAX_PREVIEW_HEIGHT);
  const columnStyle = [styles.column, { paddingHorizontal: panelPadding }];

  // On a phone in landscape, a preview above the options would leave none of them in view.
  const isPreviewBeside = isShort && isTablet && !isLargeText;
  const previewStyle = [styles.preview, { backgroundColor: colors.canvas }];
  const sidePreviewMargins = { marginStart: panelPadding, marginBottom: panelHeight + spacing.md };

  const reminder = (
    <ConfirmationSheet
      isOpen={flow.state.step === 'reminder'}
      artwork={<RulerArtwork label={longestDimension} />}
      title={project.type === 'vector' ? t`Measure before you cut` : t`Measure before you print`}
      message={t`Accuracy depends on the photo, the lighting and the camera angle. Check the dimensions against the real part before cutting or printing.`}
      confirmLabel={t`Continue export`}
      cancelLabel={t`Back to editor`}
      onConfirm={flow.confirmReminder}
      onCancel={onClose}
      onDismiss={flow.cancelExport}
    />
  );

  return (
    <ExportFrame
      projectName={project.name}
      overlays={
        <>
          {overlays}
          {reminder}
        </>
      }
      onClose={onClose}
    >
      <View style={[styles.body, { paddingHorizontal: sideInset }]}>
        {isPreviewBeside && (
          <View style={[previewStyle, styles.sidePreview, sidePreviewMargins]}>{preview}</View>
        )}
        <ScrollView
          style={styles.options}
          alwaysBounceVertical={false}
          contentContainerStyle={{ paddingBottom: panelHeight + spacing.md }}
        >
          <View style={[columnStyle, styles.content, isBusy && styles.inert]}>
            {!isPreviewBeside && (
              <View style={[previewStyle, { minHeight: cardHeight }]}>{preview}</View>
            )}
            {!formProps.isCalibrated && (
              <InlineNotice
                tone="warning"
                message={t`No scale: exports use 1\u00a0px = 1 unit.`}
                action={onCalibrate && { label: t`Calibrate`, onPress: onCalibrate }}
              />
            )}
            {notices}
            <ExportOptionsForm {...formProps} />
          </View>
        </ScrollView>
      </View>
      <BottomPanel onCoveredHeightChange={setPanelHeight}>
        <View style={[columnStyle, { paddingTop: panelPadding }]}>
          <ExportActions
            flow={flow}
            obstacle={obstacle}
            hasFormat={formProps.options.formats.length > 0}
          />
        </View>
      </BottomPanel>
    </ExportFrame>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, flexDirection: 'row' },
  options: { flex: 1 },
  sidePreview: { width: '42%', minHeight: SHORT_PREVIEW_HEIGHT, marginTop: spacing.xxs },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  content: { gap: spacing.md, paddingTop: spacing.xxs },
  inert: { pointerEvents: 'none' },
  preview: { overflow: 'hidden', borderRadius: radius.card },
});
