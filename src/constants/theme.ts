export const colours = {
  paper: '#FBF5E6',
  card: '#FFFDF6',
  ink: '#33403A',
  muted: '#66706A',
  pine: '#2F7048',
  shadow: '#4A3B28',
  sky: '#D5E9EE',
  water: '#9FCBD3',
  deepWater: '#79B2C0',
  blue: '#7FA6CF',
  night: '#3F4670',
  mint: '#CFE5C3',
  grass: '#8FBF7F',
  leaf: '#5E9666',
  yellow: '#F4CE6A',
  orange: '#F0A877',
  coral: '#E2806F',
  pink: '#F2BDB8',
  purple: '#A892C0',
  sand: '#EAD7B0',
  wood: '#CFA273',
  bark: '#94704F',
} as const;

/** Colours of the grown-ups' screens. Each text colour keeps 4.5:1 on its wash and on paper. */
export const tints = {
  line: '#E6DCC3',
  outline: '#8A8672',
  pineWash: '#E6F1DD',
  amber: '#74500A',
  amberWash: '#FCEDC2',
  brick: '#A23B2B',
  brickWash: '#FBE5DF',
  veil: '#33403A99',
} as const;

export const space = { small: 8, medium: 12, large: 16, gutter: 18 } as const;

export const radius = { row: 13, card: 18, pill: 25 } as const;

export const size = { target: 48, button: 50, column: 500 } as const;
