import type { RingSegment } from '@pinfold/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useColors } from '../theme';
import { Text } from '../typography';

export const CLUSTER_RING_SIZE = 54;

const CENTER = CLUSTER_RING_SIZE / 2;
const RING_RADIUS = 21;
const RING_WIDTH = 6;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;

function sumCounts(segments: readonly RingSegment[]): number {
  return segments.reduce((sum, { count }) => sum + count, 0);
}

/** At most four characters, such as "999", "1.2k" or "12k". */
function abbreviateCount(count: number): string {
  if (count < 1000) {
    return String(count);
  }
  return `${count < 10_000 ? Math.floor(count / 100) / 10 : Math.floor(count / 1000)}k`;
}

/** The total count inside a ring whose segments run clockwise from the top. */
export function ClusterRing({ segments }: { segments: readonly RingSegment[] }): ReactElement {
  const colors = useColors();
  const totalCount = sumCounts(segments);
  const lengthPerCount = CIRCUMFERENCE / totalCount;

  return (
    <View aria-hidden>
      <Svg width={CLUSTER_RING_SIZE} height={CLUSTER_RING_SIZE}>
        <Circle cx={CENTER} cy={CENTER + 0.6} r={26.2} fill={colors.scrim} fillOpacity={0.14} />
        <Circle cx={CENTER} cy={CENTER} r={25.5} fill={colors.onAccent} />
        <Circle cx={CENTER} cy={CENTER} r={RING_RADIUS} fill={colors.surface} />
        {segments.map(({ colorHex, count }, index) => (
          <Circle
            key={colorHex}
            cx={CENTER}
            cy={CENTER}
            r={RING_RADIUS}
            fill="none"
            stroke={colorHex}
            strokeWidth={RING_WIDTH}
            strokeDasharray={[count * lengthPerCount, CIRCUMFERENCE]}
            transform={`rotate(${(360 * sumCounts(segments.slice(0, index))) / totalCount - 90} ${CENTER} ${CENTER})`}
          />
        ))}
      </Svg>
      <View style={styles.label}>
        <Text variant="captionStrong" allowFontScaling={false}>
          {abbreviateCount(totalCount)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
