import { useLingui } from '@lingui/react/macro';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useSampleProject } from '../../features/capture';
import { HomeScreen, type CreateOption } from '../../features/projects';
import { GasketThumbnail } from '../../ui/artwork/GasketThumbnail';
import type { RouteProps } from './routes';

export function HomeRoute({ navigation }: RouteProps<'Home'>): ReactElement {
  const { t } = useLingui();
  const isFocused = useIsFocused();
  const sample = useSampleProject(({ projectId, thicknessMm }) =>
    navigation.navigate('Calibration', { projectId, origin: 'home', thicknessMm }),
  );

  const createOptions: CreateOption[] = [
    {
      type: 'vector',
      detail: t`Trace a flat part for cutting`,
      artwork: <GasketThumbnail />,
      onCreate: () => navigation.navigate('Capture'),
    },
  ];

  return (
    <HomeScreen
      isFocused={isFocused}
      createOptions={createOptions}
      sample={{ isLoading: sample.isLoading, onOpen: sample.openSample }}
      onOpenProject={({ id: projectId }, step) =>
        step === 'calibration'
          ? navigation.navigate('Calibration', { projectId, origin: 'home' })
          : navigation.navigate('VectorEditor', { projectId })
      }
    />
  );
}
