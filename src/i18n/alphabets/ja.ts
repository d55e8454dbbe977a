import type { Alphabet } from './alphabet';
import { groups, kana } from './notation';

const TABLE = groups(
  'あ い う え お, か き く け こ, さ し す せ そ, た ち つ て と, な に ぬ ね の',
  'は ひ ふ へ ほ, ま み む め も, や _ ゆ _ よ, ら り る れ ろ, わ _ を _ ん',
);
const COLUMNS = [0, 1, 2, 3, 4].map((column) => TABLE.map((row) => row[column] ?? ''));

/** Japanese, in hiragana alone: no card or word is written in katakana. */
export const alphabet: Alphabet = {
  cards: [
    kana('あ', 'a', { ant: '[あ]り', duck: '[あ]ひる', rain: '[あ]め' }),
    kana('い', 'i', { dog: '[い]ぬ', strawberry: '[い]ちご', dolphin: '[い]るか' }),
    kana('う', 'u', { cow: '[う]し', rabbit: '[う]さぎ', horse: '[う]ま' }),
    kana('え', 'e', { book: '[え]ほん', pencil: '[え]んぴつ' }),
    kana('お', 'o', { rice_ball: '[お]にぎり', bath: '[お]ふろ', wolf: '[お]おかみ' }),
    kana('か', 'ka', { umbrella: '[か]さ', crab: '[か]に', frog: '[か]える' }),
    kana('き', 'ki', { giraffe: '[き]りん', fox: '[き]つね', mushroom: '[き]のこ' }),
    kana('く', 'ku', { bear: '[く]ま', shoe: '[く]つ', car: '[く]るま' }),
    kana('け', 'ke', { yarn: '[け]いと', caterpillar: '[け]むし' }),
    kana('こ', 'ko', { spinning_top: '[こ]ま', ice: '[こ]おり' }),
    kana('さ', 'sa', { monkey: '[さ]る', fish: '[さ]かな', shark: '[さ]め' }),
    kana('し', 'shi', { zebra: '[し]まうま', deer: '[し]か', island: '[し]ま' }),
    kana('す', 'su', { watermelon: '[す]いか', slide: '[す]べりだい', jingle_bell: '[す]ず' }),
    kana('せ', 'se', { soap: '[せ]っけん' }),
    kana('そ', 'so', { sled: '[そ]り' }),
    kana('た', 'ta', { octopus: '[た]こ', egg: '[た]まご', drum: '[た]いこ' }),
    kana('ち', 'chi', { earth: '[ち]きゅう' }),
    kana('つ', 'tsu', { moon: '[つ]き', blocks: '[つ]みき' }),
    kana('て', 'te', { hand: '[て]', glove: '[て]ぶくろ', ladybird: '[て]んとうむし' }),
    kana('と', 'to', { bird: '[と]り', tiger: '[と]ら', clock: '[と]けい' }),
    kana('な', 'na', { pear: '[な]し' }),
    kana('に', 'ni', { carrot: '[に]んじん', hen: '[に]わとり', rainbow: '[に]じ' }),
    kana('ぬ', 'nu', { teddy: '[ぬ]いぐるみ' }),
    kana('ね', 'ne', { cat: '[ね]こ', mouse: '[ね]ずみ' }),
    kana('の', 'no', { sushi_roll: '[の]りまき' }),
    kana('は', 'ha', { flower: '[は]な', bee: '[は]ち', scissors: '[は]さみ' }),
    kana('ひ', 'hi', { chick: '[ひ]よこ', sheep: '[ひ]つじ', plane: '[ひ]こうき' }),
    kana('ふ', 'fu', { boat: '[ふ]ね', balloon: '[ふ]うせん', owl: '[ふ]くろう' }),
    kana('へ', 'he', { snake: '[へ]び' }),
    kana('ほ', 'ho', { star: '[ほ]し', bone: '[ほ]ね' }),
    kana('ま', 'ma', { window: '[ま]ど', pillow: '[ま]くら' }),
    kana('み', 'mi', { ear: '[み]み', mandarin: '[み]かん', water: '[み]ず' }),
    kana('む', 'mu', { beetle: '[む]し' }),
    kana('め', 'me', { eye: '[め]', glasses: '[め]がね' }),
    kana('も', 'mo', { peach: '[も]も', xylophone: '[も]っきん' }),
    kana('や', 'ya', { mountain: '[や]ま', goat: '[や]ぎ' }),
    kana('ゆ', 'yu', { snow: '[ゆ]き', snowman: '[ゆ]きだるま', finger: '[ゆ]び' }),
    kana('よ', 'yo', { night: '[よ]る', dress: '[よ]うふく' }),
    kana('ら', 'ra', { trumpet: '[ら]っぱ', camel: '[ら]くだ' }),
    kana('り', 'ri', { apple: '[り]んご', squirrel: '[り]す' }),
    kana('る', 'ru', { monkey: 'さ[る]', frog: 'かえ[る]', car: 'く[る]ま' }),
    kana('れ', 're', { fridge: '[れ]いぞうこ' }),
    kana('ろ', 'ro', { candle: '[ろ]うそく', donkey: '[ろ]ば' }),
    kana('わ', 'wa', { crocodile: '[わ]に' }),
    kana('を', 'o', { wash_hands: 'て[を]あらう' }),
    kana('ん', 'n', { giraffe: 'きり[ん]', mandarin: 'みか[ん]', book: 'えほ[ん]' }),
  ],
  sets: groups(
    'し く の, つ い も, へ り こ, て う か, と に さ, ひ け ろ, た す み, や き お',
    'は え る, ま せ ゆ, あ ち ほ, ら ね ふ, わ む よ, な め を, ぬ そ, れ ん',
  ),
  // A row shares its consonant and a column its vowel.
  alike: [...TABLE, ...COLUMNS],
  table: TABLE,
};
