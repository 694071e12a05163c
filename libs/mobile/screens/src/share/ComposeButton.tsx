import type { Location } from '@pinfold/domain';
import type { MailDraft } from '@pinfold/services';
import { Button } from '@pinfold/ui';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { usePreparedShare } from './usePreparedShare';

interface ComposeButtonProps {
  locations: readonly Location[];
  onPress: (draft: MailDraft) => void;
}

export function ComposeButton({ locations, onPress }: ComposeButtonProps): ReactElement {
  const { areCoversTooLarge, draft } = usePreparedShare(locations);

  return (
    <Button
      label={areCoversTooLarge ? 'Write e-mail without photos' : 'Write e-mail'}
      glyph={Mail}
      onPress={() => onPress(draft)}
    />
  );
}
