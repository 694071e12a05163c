import { useEffect, useRef } from 'react';
import { Platform, View, type ModalProps } from 'react-native';

/** Unlike the preset's mock, it calls `onDismiss` as iOS does. */
export default function FakeModal({ visible, onDismiss, children }: ModalProps) {
  const wasVisible = useRef(false);

  useEffect(() => {
    const isDismissed = wasVisible.current && !visible;
    wasVisible.current = Boolean(visible);
    if (isDismissed && Platform.OS === 'ios') {
      onDismiss?.();
    }
  });

  return visible ? <View testID="modal">{children}</View> : null;
}
