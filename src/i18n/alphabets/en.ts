import type { Alphabet } from './alphabet';
import { ALIKE_IN_LATIN, consonant, groups, vowel } from './notation';

/** American English. Vowels have their short sounds, and c and g their hard ones. */
export const alphabet: Alphabet = {
  cards: [
    vowel('a', 'a', { apple: '[a]pple', ant: '[a]nt', astronaut: '[a]stronaut' }),
    consonant('b', 'b', { ball: '[b]all', bus: '[b]us', bear: '[b]ear' }),
    consonant('c', 'k', { cat: '[c]at', cow: '[c]ow', car: '[c]ar' }),
    consonant('d', 'd', { dog: '[d]og', duck: '[d]uck', door: '[d]oor' }),
    vowel('e', 'e', { egg: '[e]gg', elephant: '[e]lephant' }),
    consonant('f', 'f', { fish: '[f]ish', fox: '[f]ox', foot: '[f]oot' }),
    consonant('g', 'g', { goat: '[g]oat', guitar: '[g]uitar' }),
    consonant('h', 'h', { hat: '[h]at', horse: '[h]orse', house: '[h]ouse' }),
    vowel('i', 'i', { igloo: '[i]gloo', beetle: '[i]nsect' }),
    consonant('j', 'j', { juice: '[j]uice', jam: '[j]am', jellyfish: '[j]ellyfish' }),
    consonant('k', 'k', { key: '[k]ey', kite: '[k]ite', king: '[k]ing' }),
    consonant('l', 'l', { lion: '[l]ion', leaf: '[l]eaf', lemon: '[l]emon' }),
    consonant('m', 'm', { moon: '[m]oon', monkey: '[m]onkey', milk: '[m]ilk' }),
    consonant('n', 'n', { nose: '[n]ose', nest: '[n]est', noodles: '[n]oodles' }),
    vowel('o', 'o', { octopus: '[o]ctopus', ostrich: '[o]strich' }),
    consonant('p', 'p', { pig: '[p]ig', pizza: '[p]izza', penguin: '[p]enguin' }),
    consonant('q', 'kw', { queen: '[qu]een' }),
    consonant('r', 'r', { rabbit: '[r]abbit', robot: '[r]obot', rainbow: '[r]ainbow' }),
    consonant('s', 's', { sun: '[s]un', sock: '[s]ock', snail: '[s]nail' }),
    consonant('t', 't', { turtle: '[t]urtle', tiger: '[t]iger', tooth: '[t]ooth' }),
    vowel('u', 'u', { umbrella: '[u]mbrella' }),
    consonant('v', 'v', { volcano: '[v]olcano', violin: '[v]iolin' }),
    consonant('w', 'w', { water: '[w]ater', worm: '[w]orm', window: '[w]indow' }),
    consonant('x', 'ks', { fox: 'fo[x]', box: 'bo[x]' }),
    consonant('y', 'y', { yoyo: '[y]o-yo', yogurt: '[y]ogurt', yarn: '[y]arn' }),
    consonant('z', 'z', { zebra: '[z]ebra', zip: '[z]ipper' }),
    consonant('sh', 'sh', { sheep: '[sh]eep', shoe: '[sh]oe', shark: '[sh]ark' }),
    consonant('ch', 'ch', { cheese: '[ch]eese', chair: '[ch]air', chick: '[ch]ick' }),
    consonant('th', 'th', { thumb: '[th]umb' }),
  ],
  sets: groups('s a m, t i p, n o f, c r u, d e l, g h w, b y sh, k v ch, j x th, q z'),
  alike: groups(ALIKE_IN_LATIN, 'a e, a o u, f v th, s z th, s sh ch j, t ch, r w, l w y, q w'),
};
