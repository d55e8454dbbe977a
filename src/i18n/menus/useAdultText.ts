import de from './adult/de.json';
import en from './adult/en.json';
import es from './adult/es.json';
import fr from './adult/fr.json';
import ja from './adult/ja.json';
import ko from './adult/ko.json';
import pt from './adult/pt.json';
import zh from './adult/zh.json';
import { textHook, type KeyOf } from './textHook';

export type AdultKey = KeyOf<typeof en>;

/** The strings of setup, the gate and the grown-ups area. */
export const useAdultText = textHook<typeof en>({ en, pt, es, fr, de, zh, ko, ja });
