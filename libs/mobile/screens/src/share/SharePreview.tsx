import { formatCount, type Location } from '@pinfold/domain';
import { RowContent, spacing, Text } from '@pinfold/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LocationThumbnail } from '../components/LocationThumbnail';
import { useLocationSubtitle } from '../hooks/useLocationSubtitle';
import { MailContents } from './MailContents';
import { ShareNotices } from './ShareNotices';
import { useMissingCoverRequests, usePreparedShare } from './usePreparedShare';

const MAX_ROW_COUNT = 3;

/** Mounted only while the sheet is open, so a closed sheet builds no mail. */
export function SharePreview({ locations }: { locations: readonly Location[] }): ReactElement {
  const share = usePreparedShare(locations);
  const unlistedCount = locations.length - MAX_ROW_COUNT;
  useMissingCoverRequests(share);

  return (
    <>
      <ShareNotices share={share} />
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
});
