import type { CategoryStyle } from '@pinfold/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { CategoryGlyph } from '../categories';
import { useColors } from '../theme';
import { PIN_SHAPE } from './pinShape';

export const PIN_WIDTHS = { regular: 40, selected: 54, preview: 66 } as const;

export function getPinHeight(width: number): number {
  return Math.round((width * PIN_SHAPE.height) / PIN_SHAPE.width);
}

interface PinProps {
  category: CategoryStyle;
  width?: number;
}

export function Pin({ category, width = PIN_WIDTHS.regular }: PinProps): ReactElement {
  const colors = useColors();
  const height = getPinHeight(width);
  const headHeight = (2 * PIN_SHAPE.headCenterY * width) / PIN_SHAPE.width;

  return (
    <View aria-hidden style={{ width, height }}>
      <Svg width={width} height={height} viewBox={`0 0 ${PIN_SHAPE.width} ${PIN_SHAPE.height}`}>
        <Path
          d={PIN_SHAPE.path}
          transform="translate(0 0.6)"
          fill="none"
          stroke={colors.scrim}
          strokeOpacity={0.14}
          strokeWidth={3.6}
        />
        <Path
          d={PIN_SHAPE.path}
          fill={category.colorHex}
          stroke={colors.onAccent}
          strokeWidth={2}
        />
      </Svg>
      <View style={[styles.head, { height: headHeight }]}>
        <CategoryGlyph iconKey={category.iconKey} colorHex={colors.onAccent} size={width / 2} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  head: { position: 'absolute', width: '100%', alignItems: 'center', justifyContent: 'center' },
});
