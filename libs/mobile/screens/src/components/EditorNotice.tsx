import { Notice, spacing, useScreenLayout } from '@pinfold/ui';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

/** A notice between an editor's bar and its scrolling form. */
export function EditorNotice(noticeProps: ComponentProps<typeof Notice>): ReactElement {
  const { gutter } = useScreenLayout();

  return (
    <View style={{ paddingHorizontal: gutter, paddingBottom: spacing.sm }}>
      <Notice {...noticeProps} />
    </View>
  );
}
