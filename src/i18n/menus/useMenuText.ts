import { childTextHook } from './childTextHook';
import de from './shelf/de.json';
import en from './shelf/en.json';
import es from './shelf/es.json';
import fr from './shelf/fr.json';
import ja from './shelf/ja.json';
import ko from './shelf/ko.json';
import pt from './shelf/pt.json';
import zh from './shelf/zh.json';

/** The few strings on child screens. The rest, in `useAdultText`, load with the adult screens. */
export const useMenuText = childTextHook<typeof en>({ en, pt, es, fr, de, zh, ko, ja });
