import { useLingui } from '@lingui/react/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { Button } from '../../../ui/components/Button';
import { LoadingState } from '../../../ui/components/LoadingState';
import { ScreenMessage } from '../../../ui/components/ScreenMessage';
import { ExportFrame } from '../ExportFrame';
import { SolidExport, type SolidExportNavigation } from './SolidExport';
import { useSolidExportSource, type SolidLoader } from './useSolidExportSource';

interface SolidExportScreenProps extends SolidExportNavigation {
  readonly projectId: string;
  readonly loadSolid: SolidLoader;
}

export function SolidExportScreen({
  projectId,
  loadSolid,
  ...navigation
}: SolidExportScreenProps): ReactNode {
  const { t } = useLingui();
  const { data: source, isFetching, refetch } = useSolidExportSource(projectId, loadSolid);

  if (source !== undefined) {
    return <SolidExport source={source} {...navigation} />;
  }
  return (
    <ExportFrame onClose={navigation.onClose}>
      {isFetching ? (
        <LoadingState accessibilityLabel={t`Building the model`} />
      ) : (
        <ScreenMessage
          icon={CircleAlert}
          title={t`Couldn’t build the model`}
          message={t`Your project is as you last saved it.`}
          action={<Button label={t`Try again`} onPress={() => void refetch()} />}
        />
      )}
    </ExportFrame>
  );
}
