import { Buffer } from 'node:buffer';

const DIRECTORY_START = 12;
const DIRECTORY_ENTRY = 16;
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

function checksum(table: Buffer): number {
  let sum = 0;
  for (let at = 0; at < table.length; at += 4) sum = (sum + table.readUInt32BE(at)) >>> 0;
  return sum;
}

/**
 * Gives a TrueType font a new name table, keeping its copyright. The Open Font License forbids a
 * changed font its reserved name, and iOS needs each font's PostScript name to be unique.
 */
export function rename(font: Buffer, family: string, copyright: string): Buffer {
  const table = nameTable([copyright, family, 'Regular', family, family, 'Version 1.0', family]);
  const padded = Buffer.concat([table, Buffer.alloc(-table.length & 3)]);
  const renamed = Buffer.concat([font, padded]);
  const entry = Array.from(
    { length: font.readUInt16BE(4) },
    (_, index) => DIRECTORY_START + index * DIRECTORY_ENTRY,
  ).find((at) => font.toString('latin1', at, at + 4) === 'name');
  if (entry === undefined) throw new Error('The font has no name table.');

  const oldStart = font.readUInt32BE(entry + 8);
  renamed.fill(0, oldStart, oldStart + font.readUInt32BE(entry + 12));
  renamed.writeUInt32BE(checksum(padded), entry + 4);
  renamed.writeUInt32BE(font.length, entry + 8);
  renamed.writeUInt32BE(table.length, entry + 12);
  return renamed;
}
