import { Screen, TopBar } from '@pinfold/ui';
import type { ReactElement } from 'react';

export function PinPlacementScreen(): ReactElement {
  return (
    <Screen>
      <TopBar title="PinPlacement" />
    </Screen>
  );
}
