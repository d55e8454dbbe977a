import { Slot } from 'expo-router';
import type { ReactElement } from 'react';

import { TouchSurface } from '@/touch/TouchSurface';

// One surface outlives all four screens: on Android a resting palm keeps sending every
// other finger to the view that it first touched.
export default function ChildLayout(): ReactElement {
  return (
    <TouchSurface>
      <Slot />
    </TouchSurface>
  );
}
