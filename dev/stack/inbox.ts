import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { serveJson } from './jsonServer';
import { LOOPBACK_HOST, type StackPorts } from './ports';

export interface InboxMessage {
  to: string;
  subject: string;
  text: string;
}

/** Accepts every mail over SMTP, and serves them at `GET /messages`, newest last. */
export async function startInbox(
  ports: StackPorts,
  onMessage?: (message: InboxMessage) => void,
): Promise<void> {
  const messages: InboxMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, { envelope }, finish) => {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const message = {
          to: envelope.rcptTo.map(({ address }) => address).join(', '),
          subject,
          text,
        };
        messages.push(message);
        onMessage?.(message);
        finish();
      }, finish);
    },
  });

  await new Promise<void>((resolve, reject) => {
    smtpServer.on('error', reject).listen(ports.smtp, LOOPBACK_HOST, resolve);
  });
  await serveJson(ports.inbox, { '/messages': () => messages });
}
