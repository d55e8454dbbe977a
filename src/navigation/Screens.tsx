import { Navigator, Stack } from 'expo-router';
import type { ReactElement } from 'react';

import type { ScreenName } from '@/store/screens';

import { useWarmUp } from './useWarmUp';

const ROUTES: Record<ScreenName, string> = {
  home: '(child)/index',
  picker: '(child)/picker',
  toy: '(child)/toy',
  rest: '(child)/rest',
  setup: '(adult)/setup',
  gate: '(adult)/gate',
  grownups: '(adult)/grownups',
  profiles: '(adult)/profiles',
  toys: '(adult)/toys',
  language: '(adult)/language',
  sound: '(adult)/sound',
  playtime: '(adult)/playtime',
  plans: '(adult)/plans',
  about: '(adult)/about',
};

/**
 * The one guard. The router is given only the route that the store has in front, so it changes
 * screen in the same render, and an address from a link, a reload or the history opens nothing.
 */
export function Screens({ inFront }: { inFront: ScreenName }): ReactElement {
  useWarmUp(inFront === 'home' || inFront === 'picker');
  const shut = [...Object.values(ROUTES), '+not-found'].filter((name) => name !== ROUTES[inFront]);
  return (
    <Navigator>
      <Stack.Protected guard={false}>
        {shut.map((name) => (
          <Navigator.Screen key={name} name={name} />
        ))}
      </Stack.Protected>
      <Navigator.Slot />
    </Navigator>
  );
}
