import { Screen, TopBar } from '@pinfold/ui';
import type { ReactElement } from 'react';

export function AddressSearchScreen(): ReactElement {
  return (
    <Screen>
      <TopBar title="AddressSearch" />
    </Screen>
  );
}
