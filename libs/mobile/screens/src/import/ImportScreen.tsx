import { Screen, TopBar } from '@pinfold/ui';
import type { ReactElement } from 'react';

export function ImportScreen(): ReactElement {
  return (
    <Screen>
      <TopBar title="Import" />
    </Screen>
  );
}
