import { getCoverFileName, type CoverFile } from '@pinfold/domain';
import { useServices } from '@pinfold/services';
import type { ReactElement } from 'react';
import { Image, type ImageStyle, type StyleProp } from 'react-native';

interface DraftCoverImageProps {
  cover: CoverFile;
  style: StyleProp<ImageStyle>;
}

/** Shows a cover that has no photo record yet. */
export function DraftCoverImage({ cover, style }: DraftCoverImageProps): ReactElement {
  const uri = useServices().photoFiles.getUri(getCoverFileName(cover.id));

  return <Image accessible role="img" aria-label="Cover photo" source={{ uri }} style={style} />;
}
