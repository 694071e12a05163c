import {
  formatCount,
  formatInteger,
  MAX_MAIL_LOCATION_COUNT,
  type Location,
} from '@pinfold/domain';
import { Button, IconTile, Sheet, sizes, type SheetVisibility } from '@pinfold/ui';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import type { ReactElement } from 'react';
import { ComposeButton } from './ComposeButton';
import { SharePreview } from './SharePreview';
import { useComposeMail } from './useComposeMail';

interface ShareSheetProps extends SheetVisibility {
  locations: readonly Location[];
  /** Called once the mail has been handed to the composer. */
  onShared?: () => void;
}

export function ShareSheet({ locations, onShared, ...visibility }: ShareSheetProps): ReactElement {
  const composeMail = useComposeMail();

  if (locations.length > MAX_MAIL_LOCATION_COUNT) {
    return (
      <Sheet
        title="Too many places to send"
        description={`One e-mail holds up to ${MAX_MAIL_LOCATION_COUNT} places, and you selected ${formatInteger(locations.length)}. Send them in smaller groups.`}
        illustration={<IconTile glyph={MailWarning} size={sizes.sheetTile} tone="warning" />}
        {...visibility}
      >
        {(closeSheet) => <Button label="Change selection" onPress={closeSheet} />}
      </Sheet>
    );
  }
  return (
    <Sheet
      title={`Share ${locations.length === 1 ? 'this place' : formatCount(locations.length, 'place')}`}
      description="Your friend doesn’t need the app to read it."
      renderFooter={(closeSheet) => (
        <ComposeButton
          locations={locations}
          onPress={(draft) => closeSheet(() => composeMail(draft, onShared))}
        />
      )}
      {...visibility}
    >
      {() => <SharePreview locations={locations} />}
    </Sheet>
  );
}
