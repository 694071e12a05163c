import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads `message` out when it appears or changes. The alert role alone is silent on a phone. */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
