import { formatCount, type Location } from '@pinfold/domain';
import type { MailDraft } from '@pinfold/services';
import { Button, RowContent, spacing, Text } from '@pinfold/ui';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LocationThumbnail } from '../components/LocationThumbnail';
import { useLocationSubtitle } from '../hooks/useLocationSubtitle';
import { MailContents } from './MailContents';
import { ShareNotices } from './ShareNotices';
import { usePreparedShare } from './usePreparedShare';

const MAX_ROW_COUNT = 3;

interface SharePreviewProps {
  locations: readonly Location[];
  onConfirm: (draft: MailDraft) => void;
}

/** Mounted only while the sheet is open, so a closed sheet builds no mail. */
export function SharePreview({ locations, onConfirm }: SharePreviewProps): ReactElement {
  const share = usePreparedShare(locations);
  const unlistedCount = locations.length - MAX_ROW_COUNT;

  return (
    <>
      <View style={styles.rows}>
        {locations.slice(0, MAX_ROW_COUNT).map((location) => (
          <SharedLocationRow key={location.id} location={location} />
        ))}
        {unlistedCount > 0 && (
          <Text variant="captionStrong" color="textSecondary" style={styles.unlistedCount}>
            and {formatCount(unlistedCount, 'more place')}
          </Text>
        )}
      </View>
      <MailContents locations={locations} share={share} />
      <ShareNotices share={share} />
      <Button
        label={share.areCoversTooLarge ? 'Write e-mail without photos' : 'Write e-mail'}
        glyph={Mail}
        onPress={() => onConfirm(share.draft)}
        style={styles.button}
      />
    </>
  );
}

function SharedLocationRow({ location }: { location: Location }): ReactElement {
  return (
    <RowContent
      isFlush
      title={location.name}
      subtitle={useLocationSubtitle(location)}
      maxLineCount={1}
      leading={<LocationThumbnail location={location} />}
    />
  );
}

const styles = StyleSheet.create({
  rows: { marginTop: -spacing.sm },
  unlistedCount: { paddingBottom: spacing.sm },
  button: { marginTop: spacing.sm },
});
