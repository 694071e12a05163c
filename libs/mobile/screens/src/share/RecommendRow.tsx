import { buildRecommendationMail } from '@pinfold/domain';
import { useServices } from '@pinfold/services';
import { IconTile, ListRow } from '@pinfold/ui';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { useComposeMail } from './useComposeMail';

export function RecommendRow(): ReactElement {
  const { linkOrigin } = useServices().config;
  const composeMail = useComposeMail();

  return (
    <ListRow
      title="Recommend to a friend"
      leading={<IconTile glyph={Gift} />}
      onPress={() => composeMail({ ...buildRecommendationMail(linkOrigin), attachments: [] })}
    />
  );
}
