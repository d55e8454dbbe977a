import type { Alphabet } from './alphabet';
import { ALIKE_IN_LATIN, consonant, groups, SILENT, vowel } from './notation';

/** Latin American Spanish: z sounds as s, ll as y, and v as b. */
export const alphabet: Alphabet = {
  cards: [
    vowel('a', 'a', { bee: '[a]beja', plane: '[a]vión', tree: '[á]rbol' }),
    consonant('b', 'b', { whale: '[b]allena', boat: '[b]arco', baby: '[b]ebé' }),
    consonant('c', 'k', { house: '[c]asa', rabbit: '[c]onejo', horse: '[c]aballo' }),
    consonant('d', 'd', { dolphin: '[d]elfín', dice: '[d]ado', dinosaur: '[d]inosaurio' }),
    vowel('e', 'e', { elephant: '[e]lefante', star: '[e]strella', hedgehog: '[e]rizo' }),
    consonant('f', 'f', { seal: '[f]oca', flower: '[f]lor', strawberry: '[f]resa' }),
    consonant('g', 'g', { cat: '[g]ato', hen: '[g]allina', worm: '[g]usano' }),
    consonant('h', SILENT, { ice_cream: '[h]elado', leaf: '[h]oja', ant: '[h]ormiga' }),
    vowel('i', 'i', { island: '[i]sla', igloo: '[i]glú' }),
    consonant('j', 'j', { giraffe: '[j]irafa', juice: '[j]ugo', soap: '[j]abón' }),
    consonant('k', 'k', { koala: '[k]oala', kiwi: '[k]iwi' }),
    consonant('l', 'l', { moon: '[l]una', lion: '[l]eón', milk: '[l]eche' }),
    consonant('m', 'm', { hand: '[m]ano', monkey: '[m]ono', apple: '[m]anzana' }),
    consonant('n', 'n', { nose: '[n]ariz', cloud: '[n]ube', nest: '[n]ido' }),
    consonant('ñ', 'ny', { spider: 'ara[ñ]a', pineapple: 'pi[ñ]a', doll: 'mu[ñ]eca' }),
    vowel('o', 'o', { bear: '[o]so', sheep: '[o]veja', eye: '[o]jo' }),
    consonant('p', 'p', { duck: '[p]ato', dog: '[p]erro', ball: '[p]elota' }),
    consonant('q', 'k', { cheese: '[qu]eso' }),
    consonant('r', 'rr', { frog: '[r]ana', mouse: '[r]atón', robot: '[r]obot' }),
    consonant('s', 's', { sun: '[s]ol', chair: '[s]illa', watermelon: '[s]andía' }),
    consonant('t', 't', { turtle: '[t]ortuga', tomato: '[t]omate', train: '[t]ren' }),
    vowel('u', 'u', { grapes: '[u]vas', unicorn: '[u]nicornio' }),
    consonant('v', 'b', { cow: '[v]aca', candle: '[v]ela', window: '[v]entana' }),
    consonant('w', 'w', { kiwi: 'ki[w]i' }),
    consonant('x', 'ks', { taxi: 'ta[x]i' }),
    consonant('y', 'y', { yoyo: '[y]oyo', yogurt: '[y]ogur' }),
    consonant('z', 's', { shoe: '[z]apato', carrot: '[z]anahoria', fox: '[z]orro' }),
    consonant('ch', 'ch', { chocolate: '[ch]ocolate', mushroom: '[ch]ampiñón' }),
    consonant('ll', 'y', { key: '[ll]ave', rain: '[ll]uvia' }),
  ],
  sets: groups('a i m, e l p, o s t, u d f, n b j, c r y, g v ñ, ch z q, ll k w, h x'),
  alike: groups(ALIKE_IN_LATIN, 'p v, g j, n ñ, ch y ll, i y ll, u w, d r'),
};
