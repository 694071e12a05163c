import type { CoverFile } from '@pinfold/domain';
import { createThemedStyles, Icon, IconButton, radii, spacing, Text } from '@pinfold/ui';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { useCoverImage } from '../../hooks/useCoverImage';
import { DraftCoverImage } from './DraftCoverImage';

interface CoverPreviewProps {
  draftCover: CoverFile | null | undefined;
  /** Shown while `draftCover` is undefined. */
  storedPhotoId: string | null;
  onRemove: () => void;
}

export function CoverPreview({
  draftCover,
  storedPhotoId,
  onRemove,
}: CoverPreviewProps): ReactElement | null {
  const styles = useStyles();

  if (draftCover === null || (draftCover === undefined && storedPhotoId === null)) {
    return null;
  }
  return (
    <View style={styles.frame}>
      {draftCover ? (
        <DraftCoverImage cover={draftCover} style={styles.image} />
      ) : (
        <StoredCoverImage photoId={storedPhotoId} />
      )}
      <View style={styles.removeButton}>
        <IconButton
          label="Remove cover photo"
          glyph={Trash}
          variant="floating"
          onPress={onRemove}
        />
      </View>
    </View>
  );
}

function StoredCoverImage({ photoId }: { photoId: string | null }): ReactElement {
  const styles = useStyles();
  const coverImage = useCoverImage(photoId, 'full');

  if (coverImage === null) {
    return (
      <View style={styles.placeholder}>
        <Icon glyph={CloudDownload} size={28} color="textSecondary" />
        <Text variant="caption" color="textSecondary">
          Not on this device yet
        </Text>
      </View>
    );
  }
  return (
    <Image accessible role="img" aria-label="Cover photo" style={styles.image} {...coverImage} />
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    aspectRatio: 16 / 9,
    overflow: 'hidden',
    borderRadius: radii.field,
    backgroundColor: colors.surfaceMuted,
  },
  image: { flex: 1 },
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  removeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
