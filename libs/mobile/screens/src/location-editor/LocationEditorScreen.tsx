import { Screen, TopBar } from '@pinfold/ui';
import type { ReactElement } from 'react';

export function LocationEditorScreen(): ReactElement {
  return (
    <Screen>
      <TopBar title="LocationEditor" />
    </Screen>
  );
}
