import type { ReactElement } from 'react';

import { colours, size } from '@/constants/theme';

import type { SliderProps } from './Slider';

const STYLE = { height: size.target, margin: 0, accentColor: colours.pine };

/** The browser's own. The library's web slider takes no keys, and can misplace a tap. */
export function Slider({ label, value, step, onChange, testID }: SliderProps): ReactElement {
  return (
    <input
      type="range"
      data-testid={testID}
      aria-label={label}
      aria-valuenow={value}
      value={value}
      step={step}
      onChange={({ target }) => onChange(target.valueAsNumber)}
      style={STYLE}
    />
  );
}
