import { useCallback, useState } from 'react';
import type { SheetVisibility } from './Sheet';

export interface SheetState<Subject> {
  /** What the sheet is about. It outlasts closing, so that the content stays while it slides out. */
  subject: Subject | undefined;
  open: (subject: Subject) => void;
  /** To spread on the sheet. */
  visibility: SheetVisibility;
}

export function useSheetState<Subject = void>(): SheetState<Subject> {
  const [state, setState] = useState<{ isVisible: boolean; subject?: Subject }>({
    isVisible: false,
  });
  const open = useCallback((subject: Subject) => setState({ isVisible: true, subject }), []);
  const onClose = useCallback(() => setState(({ subject }) => ({ isVisible: false, subject })), []);

  return { subject: state.subject, open, visibility: { isVisible: state.isVisible, onClose } };
}
