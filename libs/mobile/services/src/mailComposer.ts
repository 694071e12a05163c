export interface MailAttachment {
  /** The URI of a JPEG in the photo directory. */
  uri: string;
  /** The name that the recipient sees: unique in its mail, and valid on every file system. */
  fileName: string;
}

export interface MailDraft {
  subject: string;
  /** Plain text. */
  body: string;
  attachments: MailAttachment[];
}

export interface MailComposer {
  /** Opens the composer, or the system share sheet without a mail account. Canceling resolves. */
  composeMail: (draft: MailDraft) => Promise<void>;
}
