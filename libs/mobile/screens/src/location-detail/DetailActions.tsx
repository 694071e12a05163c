import { buildRouteUrl, type Location } from '@pinfold/domain';
import {
  createThemedStyles,
  Icon,
  MAX_BAR_FONT_SCALE,
  radii,
  spacing,
  Text,
  Touchable,
  useSheetState,
  type TouchableProps,
} from '@pinfold/ui';
import Heart from 'lucide-react-native/icons/heart';
import Navigation from 'lucide-react-native/icons/navigation';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOpenUrl } from '../hooks/useOpenUrl';
import { useToggleFavorite } from '../hooks/useToggleFavorite';
import { ShareSheet } from '../share/ShareSheet';

export function DetailActions({ location }: { location: Location }): ReactElement {
  const styles = useStyles();
  const openUrl = useOpenUrl();
  const toggleFavorite = useToggleFavorite(location);
  const shareSheet = useSheetState();
  const { isFavorite } = location;

  return (
    <View style={styles.row}>
      <ActionTile
        isPrimary
        label="Route"
        icon={<Icon glyph={Navigation} color="onPrimary" />}
        onPress={() => openUrl(buildRouteUrl(location))}
      />
      <ActionTile
        label="Share"
        icon={<Icon glyph={Share} color="primary" />}
        onPress={shareSheet.open}
      />
      <ActionTile
        role="switch"
        aria-checked={isFavorite}
        label="Favourite"
        icon={
          <Icon glyph={Heart} color={isFavorite ? 'favorite' : 'primary'} isFilled={isFavorite} />
        }
        onPress={toggleFavorite}
      />
      <ShareSheet locations={[location]} {...shareSheet.visibility} />
    </View>
  );
}

interface ActionTileProps extends Pick<TouchableProps, 'onPress' | 'role' | 'aria-checked'> {
  label: string;
  icon: ReactElement;
  isPrimary?: boolean;
}

function ActionTile({ label, icon, isPrimary, ...touchableProps }: ActionTileProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable style={[styles.tile, isPrimary && styles.primaryTile]} {...touchableProps}>
      {icon}
      <Text
        variant="captionStrong"
        color={isPrimary ? 'onPrimary' : 'primary'}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 9,
    borderRadius: radii.button,
    backgroundColor: colors.primaryContainer,
  },
  primaryTile: { backgroundColor: colors.primary },
}));
