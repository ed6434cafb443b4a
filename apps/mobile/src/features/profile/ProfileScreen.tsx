import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';

export function ProfileScreen(): ReactNode {
  return (
    <Screen>
      <ScreenTitle title="ProfileScreen" />
    </Screen>
  );
}
