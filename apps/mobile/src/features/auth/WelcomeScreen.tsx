import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';

export function WelcomeScreen(): ReactNode {
  return (
    <Screen>
      <ScreenTitle title="WelcomeScreen" />
    </Screen>
  );
}
