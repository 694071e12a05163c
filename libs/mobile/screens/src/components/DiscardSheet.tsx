import {
  ConfirmationSheet,
  IconTile,
  sizes,
  useSheetState,
  type SheetVisibility,
} from '@pinfold/ui';
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import PencilOff from 'lucide-react-native/icons/pencil-off';
import { useRef, type ReactElement } from 'react';

interface DiscardGuard {
  /** Call after saving, so that the next navigation leaves without a question. */
  allowExit: () => void;
  confirmDiscard: () => void;
  visibility: SheetVisibility;
}

/** Intercepts Cancel, the back gesture and Android's back button while `hasUnsavedChanges`. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const sheet = useSheetState<NavigationAction>();
  const isExitAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (isExitAllowed.current) {
      navigation.dispatch(action);
    } else {
      sheet.open(action);
    }
  });

  return {
    allowExit: () => {
      isExitAllowed.current = true;
    },
    confirmDiscard: () => sheet.subject && navigation.dispatch(sheet.subject),
    visibility: sheet.visibility,
  };
}

interface DiscardSheetProps {
  title: string;
  guard: DiscardGuard;
}

export function DiscardSheet({ title, guard }: DiscardSheetProps): ReactElement {
  return (
    <ConfirmationSheet
      illustration={<IconTile glyph={PencilOff} tone="error" size={sizes.sheetTile} />}
      title={title}
      description="What you entered here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={guard.confirmDiscard}
      {...guard.visibility}
    />
  );
}
