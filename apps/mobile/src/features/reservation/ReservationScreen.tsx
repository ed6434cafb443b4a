import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';

export function ReservationScreen(): ReactNode {
  return (
    <Screen>
      <ScreenTitle title="ReservationScreen" />
    </Screen>
  );
}
