import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';

export function SearchScreen(): ReactNode {
  return (
    <Screen>
      <ScreenTitle title="SearchScreen" />
    </Screen>
  );
}
