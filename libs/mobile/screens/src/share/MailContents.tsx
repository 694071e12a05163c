import { formatCount, type Location } from '@pinfold/domain';
import type { PreparedShare } from '@pinfold/features/sharing';
import { createThemedStyles, Icon, radii, spacing, Text, type Glyph } from '@pinfold/ui';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Navigation from 'lucide-react-native/icons/navigation';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { describeDetails } from './describeDetails';
import { formatByteSize } from './formatByteSize';

interface MailContentsProps {
  locations: readonly Location[];
  share: PreparedShare;
}

export function MailContents({ locations, share }: MailContentsProps): ReactElement {
  const styles = useStyles();
  const photoCount = share.draft.attachments.length;

  return (
    <View style={styles.panel}>
      <ContentRow glyph={NotebookText} text={describeDetails(locations)} />
      <ContentRow glyph={Navigation} text="A link with directions" />
      <ContentRow
        glyph={MapPinPlus}
        text={`A link to save ${locations.length === 1 ? 'it' : 'each place'} in Pinfold`}
      />
      {photoCount > 0 && (
        <ContentRow
          glyph={Paperclip}
          text={`${formatCount(photoCount, 'photo')}, ${formatByteSize(share.coverByteSize)}`}
        />
      )}
    </View>
  );
}

function ContentRow({ glyph, text }: { glyph: Glyph; text: string }): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <Icon glyph={glyph} size={18} color="primary" />
      <Text variant="caption" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    gap: spacing.md,
    padding: 14,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
}));
