import type { NavigationProp } from '@react-navigation/native';

import type { RouteParameters } from './routes';

/** Opens an editor with only Home below it, so that Back does not return to the camera. */
export function resetToEditor(
  navigation: Pick<NavigationProp<RouteParameters>, 'getState' | 'reset'>,
  name: 'VectorEditor' | 'MeshEditor',
  projectId: string,
): void {
  const [homeRoute] = navigation.getState().routes;
  navigation.reset({
    index: 1,
    routes: [
      { name: homeRoute.name, key: homeRoute.key },
      { name, params: { projectId } },
    ],
  });
}
