import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';

export function MapScreen(): ReactNode {
  return (
    <Screen>
      <ScreenTitle title="MapScreen" />
    </Screen>
  );
}
