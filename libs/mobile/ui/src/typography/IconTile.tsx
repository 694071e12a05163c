import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useColors } from '../theme';
import { Icon, type Glyph } from './Icon';

export type Tone = 'primary' | 'warning' | 'error';

interface IconTileProps {
  glyph: Glyph;
  size?: number;
  tone?: Tone;
}

export function getTileStyle(size: number, backgroundColor: string): ViewStyle {
  const borderRadius = Math.round(size * 0.28);
  return {
    width: size,
    height: size,
    borderRadius,
    backgroundColor,
    alignItems: 'center',
    justifyContent: 'center',
  };
}

export function IconTile({ glyph, size = 40, tone = 'primary' }: IconTileProps): ReactElement {
  const colors = useColors();

  return (
    <View style={getTileStyle(size, colors[`${tone}Container`])}>
      <Icon glyph={glyph} size={size / 2} color={tone} />
    </View>
  );
}
