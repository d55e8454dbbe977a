import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** True while TalkBack or VoiceOver turns touches into exploring the screen. */
export function useExploring(): boolean {
  const [exploring, setExploring] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then(setExploring);
    const listener = AccessibilityInfo.addEventListener('screenReaderChanged', setExploring);
    return () => listener.remove();
  }, []);
  return exploring;
}
