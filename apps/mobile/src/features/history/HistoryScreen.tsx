import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';

export function HistoryScreen(): ReactNode {
  return (
    <Screen>
      <ScreenTitle title="HistoryScreen" />
    </Screen>
  );
}
