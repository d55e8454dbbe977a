import { Redirect } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import { pathOf, type ScreenName } from '@/store/screens';
import { useApp } from '@/store/store';

/**
 * The one guard. A route shows only while the store says it is the screen in front, so an address
 * from a link, a reload or the history opens nothing.
 */
export function guarded(screen: ScreenName | null, Content: ComponentType): ComponentType {
  return function GuardedRoute(): ReactElement | null {
    const inFront = useApp((state) => state.screen);
    if (inFront === null) return null;
    if (inFront === screen) return <Content />;
    return <Redirect href={pathOf(inFront)} />;
  };
}
