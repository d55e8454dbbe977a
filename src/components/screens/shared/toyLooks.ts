import { shellArt } from '@/assets/art/shell';
import { tilesArt } from '@/assets/art/tiles';
import type { Art } from '@/components/common/Picture';
import { CATALOGUE, TOY_IDS, type ToyId } from '@/rules/catalogue';
import type { Language } from '@/rules/language';

/** Android allows no hyphen in a file's name. */
type FileName<Id> = Id extends `${infer Head}-${infer Rest}` ? `${Head}_${FileName<Rest>}` : Id;

/** The drawing named after the toy. One that shows writing has a twin for each language but English. */
export function toyPicture(id: ToyId, playLanguage: Language): Art {
  const name = id.replaceAll('-', '_') as FileName<ToyId>;
  const twins: Partial<Record<string, Art>> = tilesArt;
  return twins[`${name}_${playLanguage}`] ?? tilesArt[name];
}

/** The coloured paper behind a toy's picture. */
export function toyBacking(id: ToyId): Art {
  return shellArt[`card_${CATALOGUE[TOY_IDS.indexOf(id)]!.cardColour}`];
}
