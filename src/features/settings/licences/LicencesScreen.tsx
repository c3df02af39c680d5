import { useLingui } from '@lingui/react/macro';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import licenceData from '../../../../assets/licences.json';
import { useFormat } from '../../../i18n/useFormat';
import { BottomSheet } from '../../../ui/components/BottomSheet';
import { Button } from '../../../ui/components/Button';
import { ListGroup } from '../../../ui/components/ListGroup';
import { Screen } from '../../../ui/components/Screen';
import { SettingsRow } from '../../../ui/components/SettingsRow';
import { Text } from '../../../ui/components/Text';
import { TopBar } from '../../../ui/components/TopBar';
import { useUrlOpener } from '../../../ui/components/useUrlOpener';
import { MAX_CONTENT_WIDTH, spacing, useLayout } from '../../../ui/theme';
import type { LicenceCatalog, LicensedPackage } from './LicenceCatalog';

const CATALOG: LicenceCatalog = licenceData;

export function LicencesScreen({ onBack }: { readonly onBack: () => void }): ReactNode {
  const { t } = useLingui();
  const { formatLatinText } = useFormat();
  const { panelPadding, bottomPadding } = useLayout();
  // The selection outlives `isOpen`, so that the sheet keeps its content while it closes.
  const [selectedPackage, setSelectedPackage] = useState(CATALOG.packages[0]);
  const [isOpen, setIsOpen] = useState(false);

  function showLicence(licensedPackage: LicensedPackage): void {
    setSelectedPackage(licensedPackage);
    setIsOpen(true);
  }

  const sheet = (
    <BottomSheet
      isOpen={isOpen}
      title={formatLatinText(selectedPackage.name)}
      onClose={() => setIsOpen(false)}
    >
      <LicenceText {...selectedPackage} />
    </BottomSheet>
  );

  return (
    <Screen overlays={sheet}>
      <TopBar title={t`Open-source licences`} onBack={onBack} />
      <FlatList
        data={CATALOG.packages}
        keyExtractor={({ name }) => name}
        initialNumToRender={14}
        ListHeaderComponent={
          <Text color="textSecondary" style={styles.introduction}>
            {t`Photo CAD is built with these packages. It writes STEP files with Open CASCADE Technology (replicad-opencascadejs), which it includes as a separate, unmodified file under the GNU LGPL 2.1.`}
          </Text>
        }
        renderItem={({ item }) => (
          <ListGroup>
            <SettingsRow
              title={formatLatinText(item.name)}
              detail={item.licence}
              onPress={() => showLicence(item)}
            />
          </ListGroup>
        )}
        contentContainerStyle={[
          styles.list,
          { paddingHorizontal: panelPadding, paddingBottom: bottomPadding },
        ]}
      />
    </Screen>
  );
}

function LicenceText({ licence, url, textIndices }: LicensedPackage): ReactNode {
  const { t } = useLingui();
  const openUrl = useUrlOpener();
  const paragraphs = textIndices.flatMap((index) => CATALOG.texts[index].split('\n'));

  return (
    <>
      <View style={styles.paragraphs}>
        <Text variant="bodyStrong" style={styles.english}>
          {licence}
        </Text>
        {paragraphs.map((paragraph, index) => (
          <Text key={index} variant="caption" color="textSecondary" style={styles.english}>
            {paragraph}
          </Text>
        ))}
      </View>
      <Button
        variant="secondary"
        icon={ExternalLink}
        label={t`Package and source code`}
        onPress={() => openUrl(url)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', gap: spacing.xs },
  introduction: { padding: spacing.xxs, paddingBottom: spacing.sm },
  english: { writingDirection: 'ltr' },
  paragraphs: { gap: spacing.sm, paddingHorizontal: spacing.xxs },
});
