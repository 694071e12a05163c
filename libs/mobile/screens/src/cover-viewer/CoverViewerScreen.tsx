import { Screen, TopBar } from '@pinfold/ui';
import type { ReactElement } from 'react';

export function CoverViewerScreen(): ReactElement {
  return (
    <Screen>
      <TopBar title="CoverViewer" />
    </Screen>
  );
}
