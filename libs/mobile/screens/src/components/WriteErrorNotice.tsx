import { Notice, spacing, useScreenLayout } from '@pinfold/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Sits between an editor's bar and its scrolling form after `tryWrite` has returned false. */
export function WriteErrorNotice(): ReactElement {
  const { gutter } = useScreenLayout();

  return (
    <View style={{ paddingHorizontal: gutter, paddingBottom: spacing.sm }}>
      <Notice
        tone="error"
        title="Couldn’t save"
        detail="Your changes are still here. Free up some storage and try again."
      />
    </View>
  );
}
