import { useEffect, useState, type ReactElement } from 'react';
import type { InboxMessage } from '../stack/inbox';

const POLL_INTERVAL_MS = 2000;

async function fetchLatestMailText(): Promise<string> {
  const messages: InboxMessage[] = await (await fetch('/messages')).json();
  const message = messages.at(-1);
  return message ? `To: ${message.to}\n${message.subject}\n\n${message.text}` : 'No mail yet.';
}

export function LatestMail(): ReactElement {
  const [text, setText] = useState('No mail yet.');

  useEffect(() => {
    const timer = setInterval(() => {
      fetchLatestMailText().then(setText, () => setText('The inbox does not answer.'));
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <fieldset>
      <legend>Latest mail from the server</legend>
      <div className="mail-text">{text}</div>
    </fieldset>
  );
}
