import { formatCount } from '@pinfold/domain';
import { useCatalogState } from '@pinfold/features/catalog';
import { Notice, useShowSnackbar } from '@pinfold/ui';
import { useEffect, type ReactElement } from 'react';

function useUnreadableRecordsMessage(): string | null {
  const recordCount = useCatalogState(({ unreadableKeys }) => unreadableKeys.length);

  return recordCount === 0 ? null : `${formatCount(recordCount, 'saved item')} couldn’t be opened`;
}

export function useUnreadableRecordsSnackbar(): void {
  const message = useUnreadableRecordsMessage();
  const showSnackbar = useShowSnackbar();

  useEffect(() => {
    if (message !== null) {
      showSnackbar(`${message}. Everything else is here.`);
    }
  }, [message, showSnackbar]);
}

export function UnreadableRecordsNotice(): ReactElement | null {
  const message = useUnreadableRecordsMessage();

  return message === null ? null : (
    <Notice
      tone="warning"
      title={message}
      detail="Nothing was deleted. The damaged data is kept on this device."
    />
  );
}
