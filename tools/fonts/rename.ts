import { Buffer } from 'node:buffer';

import { editTable, entryOf } from './tables';

const NAME_RECORD = 12;
const WINDOWS_UNICODE_ENGLISH = [3, 1, 0x409];

function nameTable(names: readonly string[]): Buffer {
  const texts = names.map((name) => Buffer.from(name, 'utf16le').swap16());
  const header = [0, texts.length, 6 + texts.length * NAME_RECORD];
  const records = texts.flatMap((text, id) => {
    const offset = Buffer.concat(texts.slice(0, id)).length;
    return [...WINDOWS_UNICODE_ENGLISH, id, text.length, offset];
  });
  const numbers = Buffer.from(Uint16Array.from([...header, ...records]).buffer).swap16();
  return Buffer.concat([numbers, ...texts]);
}

/**
 * Gives a TrueType font a new name table, keeping its copyright. The Open Font License forbids a
 * changed font its reserved name, and iOS needs each font's PostScript name to be unique.
 */
export function rename(font: Buffer, family: string, copyright: string): Buffer {
  const table = nameTable([copyright, family, 'Regular', family, family, 'Version 1.0', family]);
  const renamed = Buffer.concat([font, Buffer.alloc(table.length + (-table.length & 3))]);
  editTable(renamed, 'name', (old) => old.fill(0));
  const entry = entryOf(renamed, 'name');
  renamed.writeUInt32BE(font.length, entry + 8);
  renamed.writeUInt32BE(table.length, entry + 12);
  editTable(renamed, 'name', (added) => added.set(table));
  return renamed;
}
