import type { LucideProps } from 'lucide-react-native';
import { forwardRef } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { Glyph } from '../../typography';

/** Draws `pathSegments` as Lucide does: a round stroke of width 2 on a 24 × 24 grid. */
export function createGlyph(...pathSegments: string[]): Glyph {
  const pathData = pathSegments.join('');

  return forwardRef<Svg, LucideProps>(function PathGlyph({ size, color }, ref) {
    return (
      <Svg ref={ref} width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={pathData}
          fill="none"
          stroke={color}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  });
}
