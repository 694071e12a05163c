import { Screen, TopBar } from '@pinfold/ui';
import type { ReactElement } from 'react';

export function SignInScreen(): ReactElement {
  return (
    <Screen>
      <TopBar title="SignIn" />
    </Screen>
  );
}
