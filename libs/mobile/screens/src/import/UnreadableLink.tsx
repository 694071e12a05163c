import type { PayloadErrorCode } from '@pinfold/domain';
import { EmptyState, ScreenScrollView, TopBar, type Glyph } from '@pinfold/ui';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import LinkBroken from 'lucide-react-native/icons/link-broken';
import type { ReactElement } from 'react';

const CONTENT_BY_ERROR_CODE: Record<PayloadErrorCode, { glyph: Glyph; description: string }> = {
  unreadable: {
    glyph: LinkBroken,
    description: 'Part of it may have been lost on the way. Ask your friend to send it again.',
  },
  newerVersion: {
    glyph: CircleArrowUp,
    description: 'It comes from a newer Pinfold. Update the app, then open the link again.',
  },
};

interface UnreadableLinkProps {
  errorCode: PayloadErrorCode;
  onClose: () => void;
}

export function UnreadableLink({ errorCode, onClose }: UnreadableLinkProps): ReactElement {
  return (
    <>
      <TopBar title="Shared place" />
      <ScreenScrollView>
        <EmptyState
          title="This link can't be read"
          tone="warning"
          action={{ label: 'Close', onPress: onClose }}
          {...CONTENT_BY_ERROR_CODE[errorCode]}
        />
      </ScreenScrollView>
    </>
  );
}
