import { useEffect, useRef, type RefObject } from 'react';
import { AccessibilityInfo, type Text } from 'react-native';

/** Speaks `message` on mount and when it changes. iOS ignores both role="alert" and aria-live. */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

/** Moves the screen reader's focus to the Text that holds the returned ref when `enabled` is set. */
export function useScreenReaderFocus(enabled: boolean): RefObject<Text | null> {
  const textRef = useRef<Text>(null);
  useEffect(() => {
    if (!enabled || !textRef.current) return;
    AccessibilityInfo.sendAccessibilityEvent(textRef.current, 'focus');
  }, [enabled]);
  return textRef;
}
