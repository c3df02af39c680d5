import { useLingui } from '@lingui/react/macro';
import { useIsFocused } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';

import { AdBannerSlot } from '../../features/ads';
import { useSampleProject } from '../../features/capture';
import { MeshPicture } from '../../features/mesh-editor';
import { PresetPicture } from '../../features/parametric-editor';
import { HomeScreen, type CreateOption, type ProjectStep } from '../../features/projects';
import type { Project } from '../../storage/ProjectRepository';
import { GasketThumbnail } from '../../ui/artwork/GasketThumbnail';
import { IconButton } from '../../ui/components/IconButton';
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
    {
      type: 'mesh',
      detail: t`Build a 3D model from photos`,
      artwork: <MeshPicture />,
      onCreate: () => navigation.navigate('MeshCapture', { origin: 'home' }),
    },
    {
      type: 'parametric',
      detail: t`Size a gear, bracket or box`,
      artwork: <PresetPicture preset="spur_gear" />,
      onCreate: () => navigation.navigate('ParametricEditor'),
    },
  ];

  function openProject({ id: projectId, type }: Project, step: ProjectStep): void {
    if (step === 'calibration') {
      navigation.navigate(type === 'mesh' ? 'MeshCalibration' : 'Calibration', {
        projectId,
        origin: 'home',
      });
    } else if (type === 'mesh') {
      navigation.navigate('MeshEditor', { projectId });
    } else if (type === 'parametric') {
      navigation.navigate('ParametricEditor', { projectId });
    } else {
      navigation.navigate('VectorEditor', { projectId });
    }
  }

  return (
    <HomeScreen
      isFocused={isFocused}
      createOptions={createOptions}
      sample={{ isLoading: sample.isLoading, onOpen: sample.openSample }}
      headerAction={
        <IconButton
          icon={Settings}
          accessibilityLabel={t`Settings`}
          onPress={() => navigation.navigate('Settings')}
        />
      }
      banner={isFocused && <AdBannerSlot />}
      onOpenProject={openProject}
    />
  );
}
