import { Screen, TopBar } from '@pinfold/ui';
import type { ReactElement } from 'react';

export function CategoryEditorScreen(): ReactElement {
  return (
    <Screen>
      <TopBar title="CategoryEditor" />
    </Screen>
  );
}
