import type { MailDraft } from '@pinfold/services';
import type { MouseEvent, ReactElement } from 'react';

const URL_PATTERN = /(https?:\/\/\S+)/;

interface MailComposerProps {
  draft: MailDraft;
  onImportLinkPress: (url: string) => void;
  onClose: () => void;
}

export function MailComposer({
  draft,
  onImportLinkPress,
  onClose,
}: MailComposerProps): ReactElement {
  function handleLinkClick(event: MouseEvent, url: string): void {
    if (url.startsWith(`${location.origin}/import`)) {
      event.preventDefault();
      onClose();
      onImportLinkPress(url);
    }
  }

  return (
    <dialog
      ref={(dialog) => dialog?.showModal()}
      aria-label="Mail composer"
      className="mail-composer"
      onClose={onClose}
    >
      <header>
        New message
        <button onClick={onClose}>Close</button>
      </header>
      <h2>{draft.subject}</h2>
      <p className="mail-text">
        {draft.body.split(URL_PATTERN).map((part, index) =>
          URL_PATTERN.test(part) ? (
            <a
              key={index}
              href={part}
              target="_blank"
              rel="noreferrer"
              onClick={(event) => handleLinkClick(event, part)}
            >
              {part}
            </a>
          ) : (
            part
          ),
        )}
      </p>
      {draft.attachments.map(({ uri, fileName }) => (
        <figure key={fileName}>
          <img src={uri} alt={fileName} />
          <figcaption>{fileName}</figcaption>
        </figure>
      ))}
    </dialog>
  );
}
