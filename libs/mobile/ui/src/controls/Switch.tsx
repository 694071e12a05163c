import { useServices } from '@pinfold/services';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createThemedStyles, durations, radii, shadows } from '../theme';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Switch({ label, isOn, onChange }: SwitchProps): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durations.short }) }],
  }));

  function handlePress(): void {
    haptics.playLightImpact();
    onChange(!isOn);
  }

  return (
    <Touchable role="switch" aria-label={label} aria-checked={isOn} onPress={handlePress}>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View style={[styles.thumb, thumbPosition]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: 28 + THUMB_TRAVEL,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.controlBorder,
  },
  trackOn: { backgroundColor: colors.primary },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    backgroundColor: colors.onAccent,
    boxShadow: shadows.raised,
  },
}));
