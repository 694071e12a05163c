import { Screen, TopBar } from '@pinfold/ui';
import type { ReactElement } from 'react';

export function AccountScreen(): ReactElement {
  return (
    <Screen>
      <TopBar title="Account" />
    </Screen>
  );
}
