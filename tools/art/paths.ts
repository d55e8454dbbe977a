import { readdirSync } from 'node:fs';
import path from 'node:path';

const ROOT = path.resolve(__dirname, '../..');
export const DRAWINGS = path.join(ROOT, 'tools/art/drawings');
export const BAKED = path.join(ROOT, 'assets/art');
export const APP_IMAGES = path.join(ROOT, 'assets/images');
export const SCRATCH = path.join(ROOT, 'out');

export function namesIn(folder: string, extension: string): string[] {
  return readdirSync(folder)
    .filter((file) => file.endsWith(extension))
    .map((file) => path.basename(file, extension))
    .sort();
}
