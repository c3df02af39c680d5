import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../i18n/useFormat';
import { ListGroup } from '../../ui/components/ListGroup';
import { Screen } from '../../ui/components/Screen';
import { ScrollColumn } from '../../ui/components/ScrollColumn';
import { SettingsRow } from '../../ui/components/SettingsRow';
import { Text } from '../../ui/components/Text';
import { TopBar } from '../../ui/components/TopBar';
import { useUrlOpener } from '../../ui/components/useUrlOpener';
import { spacing } from '../../ui/theme';
import { ModelFileRow } from './ModelFileRow';
import { useModelFile, useStoredByteCount } from './ModelFilesProvider';
import { MODEL_MANIFEST, type ManifestEntry, type ModelId } from './modelManifest';

const FEATURE_TEXTS: Readonly<
  Record<ModelId, { readonly title: MessageDescriptor; readonly usage: MessageDescriptor }>
> = {
  u2netp: {
    title: msg`Smart cut-out`,
    usage: msg`Finds a part on a cluttered background. Use it under “Fix the trace”, or on a view of a mesh. Your projects keep their outlines if you delete it.`,
  },
};

export function ModelFilesScreen({ onBack }: { readonly onBack: () => void }): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const storedByteCount = useStoredByteCount();
  const size = format.formatByteCount(storedByteCount);

  return (
    <Screen>
      <TopBar
        title={t`Model files`}
        subtitle={storedByteCount > 0 ? t`${size} on this phone` : t`None on this phone`}
        onBack={onBack}
      />
      <ScrollColumn>
        <Text color="textSecondary" style={styles.note}>
          {t`Optional downloads for difficult photos. They run on this phone; your photos are never sent.`}
        </Text>
        {MODEL_MANIFEST.map((model) => (
          <ModelFileSection key={model.id} model={model} />
        ))}
      </ScrollColumn>
    </Screen>
  );
}

function ModelFileSection({ model }: { readonly model: ManifestEntry }): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const openUrl = useUrlOpener();
  const file = useModelFile(model.id);
  const { title, usage } = FEATURE_TEXTS[model.id];
  const { version } = model;
  const size = format.formatByteCount(model.sizeBytes);

  return (
    <View style={styles.section}>
      <ListGroup>
        <ModelFileRow
          file={file}
          title={t(title)}
          detail={t`Version ${version} · ${size}`}
          style={styles.row}
        />
        <SettingsRow
          icon={ScrollText}
          title={model.name}
          value={model.license}
          onPress={() => openUrl(model.projectUrl)}
        />
      </ListGroup>
      <Text variant="caption" color="textSecondary" style={styles.note}>
        {t(usage)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.xxs },
  section: { gap: spacing.sm },
  row: { paddingStart: spacing.lg, paddingEnd: spacing.md, paddingVertical: 14 },
});
