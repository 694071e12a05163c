import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { MailComposer } from './MailComposer';
import { overlayStore } from './overlayStore';

const OPENED_URL_DURATION_MS = 6000;

interface SystemOverlayProps {
  onImportLinkPress: (url: string) => void;
}

/** Stands in for the apps that a phone would switch to. */
export function SystemOverlay({ onImportLinkPress }: SystemOverlayProps): ReactElement {
  const { mailDraft, openedUrl } = useStore(overlayStore);

  useEffect(() => {
    const timer = setTimeout(
      () => overlayStore.setState({ openedUrl: null }),
      OPENED_URL_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [openedUrl]);

  return (
    <>
      {openedUrl && (
        <div className="opened-link">
          Opens{' '}
          <a href={openedUrl} target="_blank" rel="noreferrer">
            {openedUrl}
          </a>
        </div>
      )}
      {mailDraft && (
        <MailComposer
          draft={mailDraft}
          onImportLinkPress={onImportLinkPress}
          onClose={() => overlayStore.setState({ mailDraft: null })}
        />
      )}
    </>
  );
}
