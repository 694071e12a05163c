import { Screen, TopBar } from '@pinfold/ui';
import type { ReactElement } from 'react';

export function SignInCodeScreen(): ReactElement {
  return (
    <Screen>
      <TopBar title="SignInCode" />
    </Screen>
  );
}
