import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has the screen reader announce `text` each time that it changes. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
