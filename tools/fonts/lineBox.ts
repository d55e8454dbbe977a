import type { Buffer } from 'node:buffer';

import { editTable } from './tables';

/** The room above and below the baseline, in ems. The descent is negative. */
export interface LineBox {
  ascent: number;
  descent: number;
}

/** Writes the line box in all three places that platforms read it from. */
export function setLineBox(font: Buffer, box: LineBox, unitsPerEm: number): void {
  const ascent = Math.round(box.ascent * unitsPerEm);
  const descent = Math.round(box.descent * unitsPerEm);
  editTable(font, 'hhea', (table) => {
    table.writeInt16BE(ascent, 4);
    table.writeInt16BE(descent, 6);
  });
  editTable(font, 'OS/2', (table) => {
    table.writeInt16BE(ascent, 68);
    table.writeInt16BE(descent, 70);
    table.writeUInt16BE(ascent, 74);
    table.writeUInt16BE(-descent, 76);
  });
}
