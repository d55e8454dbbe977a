import type { Buffer } from 'node:buffer';

const DIRECTORY_START = 12;
const DIRECTORY_ENTRY = 16;

/** Where a TrueType font's directory describes one table: its tag, checksum, start and length. */
export function entryOf(font: Buffer, tag: string): number {
  const entry = Array.from(
    { length: font.readUInt16BE(4) },
    (_, index) => DIRECTORY_START + index * DIRECTORY_ENTRY,
  ).find((at) => font.toString('latin1', at, at + 4) === tag);
  if (entry === undefined) throw new Error(`The font has no ${tag} table.`);
  return entry;
}

/** A view of one table with its padding. Writing to it changes the font. */
function tableAt(font: Buffer, entry: number): Buffer {
  const [start, length] = [font.readUInt32BE(entry + 8), font.readUInt32BE(entry + 12)];
  return font.subarray(start, start + length + (-length & 3));
}

/** Changes one table in place and keeps its checksum true. */
export function editTable(font: Buffer, tag: string, edit: (table: Buffer) => void): void {
  const entry = entryOf(font, tag);
  const table = tableAt(font, entry);
  edit(table);
  let sum = 0;
  for (let at = 0; at < table.length; at += 4) sum = (sum + table.readUInt32BE(at)) >>> 0;
  font.writeUInt32BE(sum, entry + 4);
}
