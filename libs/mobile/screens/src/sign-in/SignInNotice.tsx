import { Notice, type Glyph } from '@pinfold/ui';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { getFieldErrorMessage, type SignInFailure } from './signInFailure';

const GLYPH_BY_KIND: Partial<Record<SignInFailure['kind'], Glyph>> = {
  locked: Lock,
  throttled: Clock,
  offline: WifiOff,
};

/** Shows `failure` unless the field shows it. */
export function SignInNotice({ failure }: { failure: SignInFailure | null }): ReactElement | null {
  if (failure === null || getFieldErrorMessage(failure)) {
    return null;
  }
  const { kind, title, advice } = failure;
  const tone = kind === 'other' || kind === 'locked' ? 'error' : 'warning';
  return <Notice tone={tone} glyph={GLYPH_BY_KIND[kind]} title={title} detail={advice} />;
}
