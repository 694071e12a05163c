import type { Action } from '@pinfold/ui';
import type { ViewProps } from 'react-native';

/** The props that list `actions` in a screen reader's actions menu. */
export function getAccessibilityActionProps(
  actions: readonly Action[],
): Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  return {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
  };
}
