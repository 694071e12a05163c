import type { RingSegment } from '@pinfold/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createThemedStyles, radii } from '../theme';
import { Text } from '../typography';

export const CLUSTER_RING_SIZE = 54;

const CENTER = CLUSTER_RING_SIZE / 2;
const RING_RADIUS = 21;
const RING_WIDTH = 6;
const STEPS_PER_TURN = 24;
const SHADOW_ALPHA_HEX = '1F';

/** At most four characters, such as "999", "1.2k" or "12k". */
function abbreviateCount(count: number): string {
  if (count < 1000) {
    return String(count);
  }
  return `${count < 10_000 ? Math.floor(count / 100) / 10 : Math.floor(count / 1000)}k`;
}

function formatRingPoint(turnFraction: number): string {
  const angle = 2 * Math.PI * turnFraction;
  const x = CENTER + RING_RADIUS * Math.sin(angle);
  const y = CENTER - RING_RADIUS * Math.cos(angle);
  return `${x.toFixed(3)} ${y.toFixed(3)}`;
}

/** Two arcs, because a single one cannot close a full circle. */
function buildArcPath({ start, end }: RingSegment): string {
  const points = [start, (start + end) / 2, end].map(formatRingPoint);
  return `M${points.join(`A${RING_RADIUS} ${RING_RADIUS} 0 0 1 `)}`;
}

/** Coarse steps let most arcs skip their render when a cluster gains or loses a few locations. */
function roundToStep(turnFraction: number): number {
  return Math.round(turnFraction * STEPS_PER_TURN) / STEPS_PER_TURN;
}

const RingArc = memo(function RingArc(segment: RingSegment): ReactElement {
  return (
    <Path
      d={buildArcPath(segment)}
      fill="none"
      stroke={segment.colorHex}
      strokeWidth={RING_WIDTH}
    />
  );
});

interface ClusterRingProps {
  count: number;
  segments: readonly RingSegment[];
}

export function ClusterRing({ count, segments }: ClusterRingProps): ReactElement {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.shadow}>
      <View style={styles.disc}>
        <Text variant="captionStrong" allowFontScaling={false}>
          {abbreviateCount(count)}
        </Text>
      </View>
      <Svg width={CLUSTER_RING_SIZE} height={CLUSTER_RING_SIZE} style={StyleSheet.absoluteFill}>
        {segments.map(({ colorHex, start, end }, index) => (
          <RingArc
            key={index}
            colorHex={colorHex}
            start={roundToStep(start)}
            end={roundToStep(end)}
          />
        ))}
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // A `boxShadow` would be cut off at the edge of the marker's bitmap.
  shadow: {
    width: CLUSTER_RING_SIZE,
    height: CLUSTER_RING_SIZE,
    padding: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim + SHADOW_ALPHA_HEX,
  },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.onAccent,
    backgroundColor: colors.surface,
  },
}));
