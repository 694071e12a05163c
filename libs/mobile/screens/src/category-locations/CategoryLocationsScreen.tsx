import { Screen, TopBar } from '@pinfold/ui';
import type { ReactElement } from 'react';

export function CategoryLocationsScreen(): ReactElement {
  return (
    <Screen>
      <TopBar title="CategoryLocations" />
    </Screen>
  );
}
