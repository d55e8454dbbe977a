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

/** Colours of the grown-ups' screens. Each text colour keeps 4.5:1 on its wash, a card and the page. */
export const tints = {
  page: '#DCEBCF',
  outline: '#24452F',
  detail: '#55625A',
  line: '#DCCDA4',
  plank: '#DDB482',
  plankGrain: '#D2A571',
  plankText: '#3F2A14',
  forest: '#28633F',
  pineWash: '#E6F1DD',
  amber: '#6B4909',
  amberEdge: '#B98A2A',
  amberWash: '#FCEDC2',
  brick: '#A23B2B',
  brickEdge: '#5E2016',
  brickWash: '#FBE5DF',
  veil: '#1F2E25A6',
} as const;

export const space = { small: 8, medium: 12, large: 16, gutter: 16 } as const;

export const radius = { row: 14, card: 20, band: 24, pill: 25 } as const;

/** `edge` is the thick lower edge of a card or button, and how far a button sinks. */
export const size = { target: 48, button: 50, column: 520, outline: 2, edge: 4 } as const;
