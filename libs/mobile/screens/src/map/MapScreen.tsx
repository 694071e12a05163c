import { Screen, TopBar } from '@pinfold/ui';
import type { ReactElement } from 'react';

export function MapScreen(): ReactElement {
  return (
    <Screen>
      <TopBar title="Map" />
    </Screen>
  );
}
