import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useColors } from '../theme';

export const POSITION_DOT_SIZE = 44;

const CENTER = POSITION_DOT_SIZE / 2;

export function PositionDot(): ReactElement {
  const colors = useColors();

  return (
    <View aria-hidden>
      <Svg width={POSITION_DOT_SIZE} height={POSITION_DOT_SIZE}>
        <Circle cx={CENTER} cy={CENTER} r={CENTER} fill={colors.primary} fillOpacity={0.2} />
        <Circle cx={CENTER} cy={CENTER} r={11} fill={colors.onAccent} />
        <Circle cx={CENTER} cy={CENTER} r={8} fill={colors.primary} />
      </Svg>
    </View>
  );
}
