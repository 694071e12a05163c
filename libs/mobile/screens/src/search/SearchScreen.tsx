import { Screen, TopBar } from '@pinfold/ui';
import type { ReactElement } from 'react';

export function SearchScreen(): ReactElement {
  return (
    <Screen>
      <TopBar title="Search" />
    </Screen>
  );
}
