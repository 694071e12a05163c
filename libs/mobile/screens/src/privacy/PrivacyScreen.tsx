import { Screen, TopBar } from '@pinfold/ui';
import type { ReactElement } from 'react';

export function PrivacyScreen(): ReactElement {
  return (
    <Screen>
      <TopBar title="Privacy" />
    </Screen>
  );
}
