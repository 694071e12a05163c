import type { MailComposer, MailDraft } from '@pinfold/services';
import { Platform } from 'react-native';
import Share, { Social, type ShareOptions } from 'react-native-share';
import { copyAttachmentsToCache } from './storage/attachmentCache';

type MailContent = Pick<ShareOptions, 'subject' | 'message' | 'urls'>;

async function openShareSheet(content: MailContent): Promise<void> {
  // `type: 'message/rfc822'` cannot narrow Android's chooser: the library widens it to */*.
  await Share.open({ ...content, failOnCancel: false });
}

async function openIosComposer(content: MailContent): Promise<void> {
  try {
    await Share.shareSingle({ ...content, social: Social.Email, type: 'image/jpeg' });
  } catch {
    // It rejects when Mail has no account.
    await openShareSheet(content);
  }
}

async function composeMail({ subject, body, attachments }: MailDraft): Promise<void> {
  const content: MailContent = { subject, message: body };
  // Android throws on an empty `urls` array.
  if (attachments.length > 0) {
    content.urls = await copyAttachmentsToCache(attachments);
  }
  // On Android, `shareSingle` opens only Gmail.
  await (Platform.OS === 'ios' ? openIosComposer(content) : openShareSheet(content));
}

export const mailComposer: MailComposer = { composeMail };
