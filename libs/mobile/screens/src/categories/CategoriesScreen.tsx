import { Screen, TopBar } from '@pinfold/ui';
import type { ReactElement } from 'react';

export function CategoriesScreen(): ReactElement {
  return (
    <Screen>
      <TopBar title="Categories" />
    </Screen>
  );
}
