import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a phone's screen reader say `text` when it changes. Only browsers act on a live region. */
export function useSpokenChange(text: string | undefined): void {
  const spoken = useRef(text);
  useEffect(() => {
    if (text && text !== spoken.current) AccessibilityInfo.announceForAccessibility(text);
    spoken.current = text;
  }, [text]);
}
