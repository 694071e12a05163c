import { MAX_LENGTHS } from '@pinfold/domain';
import { EmptyState, useAnnouncement, type Action, type Glyph } from '@pinfold/ui';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Scissors from 'lucide-react-native/icons/scissors';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import type { AddressSearchError } from './useAddressSearch';

interface FailureContent {
  glyph: Glyph;
  title: string;
  description: string;
}

const CONTENT_BY_ERROR: Record<AddressSearchError, FailureContent> = {
  offline: {
    glyph: WifiOff,
    title: 'Search needs a connection',
    description: 'You can still add a place from the map, a photo or its coordinates.',
  },
  unavailable: {
    glyph: CloudOff,
    title: 'Address search isn’t available',
    description: 'The service isn’t answering right now. Try again in a moment.',
  },
  rateLimited: {
    glyph: Hourglass,
    title: 'Too many searches',
    description: 'Wait a minute, then try again.',
  },
  tooLong: {
    glyph: Scissors,
    title: 'That’s too long for an address',
    description: `Shorten it to ${MAX_LENGTHS.address} characters or fewer.`,
  },
};

interface AddressSearchFailureProps {
  error: AddressSearchError;
  action?: Action;
}

export function AddressSearchFailure({ error, action }: AddressSearchFailureProps): ReactElement {
  const content = CONTENT_BY_ERROR[error];
  useAnnouncement(content.title);

  return <EmptyState tone="warning" action={action} {...content} />;
}
