import type { ReactElement } from 'react';
import { EditorNotice } from './EditorNotice';

/** Shown after `tryWrite` has returned false. */
export function WriteErrorNotice(): ReactElement {
  return (
    <EditorNotice
      tone="error"
      title="Couldn’t save"
      detail="Your changes are still here. Free up some storage and try again."
    />
  );
}
