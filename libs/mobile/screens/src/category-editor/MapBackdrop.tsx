import { useThemeScheme } from '@pinfold/ui';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

const WIDTH = 640;
const HEIGHT = 128;

const COLORS_BY_SCHEME = {
  light: { land: '#EDEBE2', park: '#CBE4BC', water: '#B3D8EA', street: '#FFFFFF', road: '#FBE1A3' },
  dark: { land: '#1D2623', park: '#1F3A2B', water: '#193544', street: '#2F3B36', road: '#54492C' },
};

const STREETS_PATH =
  'M-40-20H680M-40 22H680M-40 70H680M-40 112H680M-40 156H680M30-90V220M84-90V220M140-90V220' +
  'M276-90V220M330-90V220M378-90V220M432-90V220M486-90V220M540-90V220M596-90V220';

/** A drawn map at a fixed size, which its parent centers and clips. */
export const MapBackdrop = memo(function MapBackdrop(): ReactElement {
  const colors = COLORS_BY_SCHEME[useThemeScheme()];

  return (
    <View style={styles.backdrop}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Rect width={WIDTH} height={HEIGHT} fill={colors.land} />
        <G transform="rotate(-17 320 64)">
          <Path d={STREETS_PATH} fill="none" stroke={colors.street} strokeWidth={3} />
          <Path d="M-40 70H680M432-90V220" fill="none" stroke={colors.street} strokeWidth={6} />
          <Rect x={146} y={-60} width={124} height={123} rx={8} fill={colors.park} />
        </G>
        <Path d="M396 128c34-6 48-28 88-32s62-30 156-34v66z" fill={colors.water} />
        <Path d="M284 134c22-40 46-84 54-140" fill="none" stroke={colors.road} strokeWidth={8} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', width: WIDTH, height: HEIGHT },
});
