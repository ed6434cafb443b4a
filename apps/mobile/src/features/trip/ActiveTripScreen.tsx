import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';

export function ActiveTripScreen(): ReactNode {
  return (
    <Screen>
      <ScreenTitle title="ActiveTripScreen" />
    </Screen>
  );
}
