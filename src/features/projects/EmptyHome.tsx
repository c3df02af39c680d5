import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GasketArtwork } from '../../ui/artwork/GasketArtwork';
import { Button } from '../../ui/components/Button';
import { EmptyState } from '../../ui/components/EmptyState';
import { MAX_CONTENT_WIDTH, spacing, useLayout } from '../../ui/theme';
import { ProjectTypeList, type CreateOption } from './ProjectTypeList';

export interface SampleAction {
  readonly isLoading: boolean;
  readonly onOpen: () => void;
}

interface EmptyHomeProps {
  readonly createOptions: readonly CreateOption[];
  readonly sample: SampleAction;
}

export function EmptyHome({ createOptions, sample }: EmptyHomeProps): ReactNode {
  const { t } = useLingui();
  const { isSmallPhone, isShort, isLargeText, panelPadding, bottomPadding } = useLayout();
  const hasRoomForArtwork = !isSmallPhone && !isShort && !isLargeText;

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[
        styles.content,
        { paddingHorizontal: panelPadding, paddingBottom: bottomPadding },
      ]}
    >
      <View style={styles.introduction}>
        {hasRoomForArtwork && <GasketArtwork style={styles.artwork} />}
        <EmptyState
          title={t`No projects yet`}
          message={t`Photograph a part and get a file to cut or print. Everything stays on this phone.`}
        />
      </View>
      <ProjectTypeList options={createOptions} onSelect={(option) => option.onCreate()} />
      <Button
        variant="text"
        isCompact
        label={t`Try a sample`}
        isLoading={sample.isLoading}
        onPress={sample.onOpen}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: spacing.sm,
  },
  introduction: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.md,
  },
  artwork: { flexGrow: 1, minHeight: 200, maxHeight: 380 },
});
