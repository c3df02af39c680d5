import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Project } from '../../storage/ProjectRepository';
import { RulerArtwork } from '../../ui/artwork/RulerArtwork';
import { BottomPanel } from '../../ui/components/BottomPanel';
import { BUTTON_HEIGHT } from '../../ui/components/Button';
import { ConfirmationSheet } from '../../ui/components/ConfirmationSheet';
import { InlineNotice } from '../../ui/components/InlineNotice';
import { useTopBarHeight } from '../../ui/components/TopBar';
import { MAX_CONTENT_WIDTH, radius, spacing, useLayout, useTheme } from '../../ui/theme';
import { EXPORT_ALLOWANCE_HEIGHT, useIsPro } from '../subscription';
import { ExportActions } from './ExportActions';
import { ExportFrame } from './ExportFrame';
import { ExportOptionsForm, type ExportOptionsFormProps } from './ExportOptionsForm';
import { useExportFlow, type FileCreator } from './useExportFlow';

interface ExportScreenProps<Format extends string> extends ExportOptionsFormProps<Format> {
  readonly project: Project;
  /** Fills the preview card. */
  readonly preview: ReactNode;
  /** The card's height when the options leave it no more room, except on a short screen. */
  readonly minPreviewHeight: number;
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
  minPreviewHeight,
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
  const { height, isShort, panelPadding, bottomPadding } = useLayout();
  const flow = useExportFlow(project, createFile);
  const [panelHeight, setPanelHeight] = useState(0);
  const isBusy = flow.state.step === 'creating' || flow.state.step === 'delivering';
  const allowanceHeight = useIsPro() ? 0 : EXPORT_ALLOWANCE_HEIGHT + spacing.md;
  // The preview fills the room above the panel at rest, so that an error or progress moves nothing.
  const restingPanelHeight = panelPadding + allowanceHeight + BUTTON_HEIGHT + bottomPadding;
  const contentHeight = height - useTopBarHeight() - restingPanelHeight - spacing.md;
  const columnStyle = [styles.column, { paddingHorizontal: panelPadding }];

  const reminder = (
    <ConfirmationSheet
      isOpen={flow.state.step === 'reminder'}
      artwork={<RulerArtwork label={longestDimension} />}
      title={t`Measure before you cut`}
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
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={{ paddingBottom: panelHeight + spacing.md }}
      >
        <View
          style={[
            columnStyle,
            styles.content,
            { minHeight: contentHeight },
            isBusy && styles.inert,
          ]}
        >
          <View
            style={[
              styles.preview,
              isShort
                ? styles.smallPreview
                : [styles.flexiblePreview, { minHeight: minPreviewHeight }],
              { backgroundColor: colors.canvas },
            ]}
          >
            {preview}
          </View>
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
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  content: { gap: spacing.md, paddingTop: spacing.xxs },
  inert: { pointerEvents: 'none' },
  preview: { overflow: 'hidden', borderRadius: radius.card },
  smallPreview: { height: 140 },
  flexiblePreview: { flexGrow: 1, maxHeight: 400 },
});
