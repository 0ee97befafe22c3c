import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

const waiting = new Set<string>();

/**
 * Speaks through a phone's screen reader. Messages of one moment are joined, since each would cut off the
 * last. This does nothing in a browser, where the roles `alert` and `status` speak.
 */
export function announce(message: string) {
  if (waiting.size === 0) {
    setTimeout(() => {
      AccessibilityInfo.announceForAccessibility([...waiting].join(' '));
      waiting.clear();
    });
  }
  waiting.add(message);
}

/** Speaks a message when it appears or changes. */
export function useAnnouncement(message: string | undefined) {
  useEffect(() => {
    if (message) announce(message);
  }, [message]);
}
