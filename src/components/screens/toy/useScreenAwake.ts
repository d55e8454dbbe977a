import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

const playOn = (): void => undefined;

/** A device may refuse, as to save its battery. The library's own hook leaves that unhandled. */
export function useScreenAwake(): void {
  useEffect(() => {
    const asked = activateKeepAwakeAsync().catch(playOn);
    return () => void asked.then(() => deactivateKeepAwake()).catch(playOn);
  }, []);
}
