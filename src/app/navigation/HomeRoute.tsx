import type { ReactElement } from 'react';

import { Screen } from '../../ui/components/Screen';

export function HomeRoute(): ReactElement {
  return <Screen>{null}</Screen>;
}
