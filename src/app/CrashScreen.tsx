import { useLingui } from '@lingui/react/macro';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from '../ui/components/Button';
import { FailureScreen } from './FailureScreen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useLingui();
  return (
    <FailureScreen
      icon={TriangleAlert}
      title={t`Something went wrong`}
      message={t`Your projects are as you last saved them.`}
      action={<Button label={t`Back to projects`} onPress={() => resetErrorBoundary()} />}
    />
  );
}
