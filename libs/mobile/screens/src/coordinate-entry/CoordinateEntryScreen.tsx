import { Screen, TopBar } from '@pinfold/ui';
import type { ReactElement } from 'react';

export function CoordinateEntryScreen(): ReactElement {
  return (
    <Screen>
      <TopBar title="CoordinateEntry" />
    </Screen>
  );
}
