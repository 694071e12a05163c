import { formatCount, MAX_MAIL_COVER_BYTES } from '@pinfold/domain';
import type { PreparedShare } from '@pinfold/features/sharing';
import { Notice } from '@pinfold/ui';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { formatByteSize } from './formatByteSize';

/** What the mail or its links leave out. */
export function ShareNotices({ share }: { share: PreparedShare }): ReactElement {
  const { missingCoverIds, shortenedInfoTextCount, omittedHomepageCount } = share;

  return (
    <>
      {share.areCoversTooLarge && (
        <Notice
          tone="warning"
          title="The photos are too big for one e-mail"
          detail={`They add up to ${formatByteSize(share.coverByteSize)}, and ${formatByteSize(MAX_MAIL_COVER_BYTES)} fit. Send without them, or share fewer places.`}
        />
      )}
      {!share.areCoversTooLarge && missingCoverIds.length > 0 && (
        <Notice
          tone="warning"
          glyph={CloudDownload}
          title={`${formatCount(missingCoverIds.length, 'photo isn’t', 'photos aren’t')} on this device yet`}
          detail="Photos download while you’re online and signed in. Until then the e-mail leaves them out."
        />
      )}
      {shortenedInfoTextCount > 0 && (
        <Notice
          tone="primary"
          title={`${formatCount(shortenedInfoTextCount, 'long note is', 'long notes are')} shortened in the Pinfold link`}
          detail="The e-mail has the whole text."
        />
      )}
      {omittedHomepageCount > 0 && (
        <Notice
          tone="primary"
          title={`${formatCount(omittedHomepageCount, 'website is', 'websites are')} too long for the Pinfold link`}
          detail="The e-mail has the whole address."
        />
      )}
    </>
  );
}
