/** Back to front. Most things stand on the `ground`, and what is being carried is above them all. */
const LAYERS = ['sky', 'far', 'back', 'ground', 'front', 'over', 'air', 'hand'] as const;
const DEPTHS_IN_A_LAYER = 8000;

export type Layer = (typeof LAYERS)[number];

/** The one order of both drawing and touch. Within a layer, the greater depth is in front. */
export function orderOf(layer: Layer = 'ground', depth = 0): number {
  return (LAYERS.indexOf(layer) + 1) * DEPTHS_IN_A_LAYER + Math.round(depth);
}
