import type { Alphabet } from './alphabet';
import { consonant, SILENT, vowel } from './notation';

/** French. A silent letter keeps a tile of its own, pale and mute. */
export const alphabet: Alphabet = {
  cards: [
    vowel('a', 'a', { plane: '[a]vion', bee: '[a]beille', tree: '[a]rbre' }),
    consonant('b', 'b', { ball: '[b]allon', banana: '[b]anane', boat: '[b]ateau' }),
    consonant('c', 'k', { duck: '[c]anard', pig: '[c]ochon', carrot: '[c]arotte' }),
    consonant('d', 'd', { dolphin: '[d]auphin', dinosaur: '[d]inosaure', tooth: '[d]ent' }),
    vowel('e', 'e', { horse: 'ch[e]val', fox: 'r[e]nard', shark: 'r[e]quin' }),
    vowel('é', 'e_acute', { elephant: '[é]léphant', star: '[é]toile', squirrel: '[é]cureuil' }),
    consonant('f', 'f', { flower: '[f]leur', strawberry: '[f]raise', ant: '[f]ourmi' }),
    consonant('g', 'g', { cake: '[g]âteau', guitar: '[g]uitare', frog: '[g]renouille' }),
    consonant('h', SILENT, { owl: '[h]ibou', hedgehog: '[h]érisson', hippo: '[h]ippopotame' }),
    vowel('i', 'i', { island: '[î]le', igloo: '[i]gloo' }),
    consonant('j', 'j', { juice: '[j]us', skirt: '[j]upe' }),
    consonant('k', 'k', { koala: '[k]oala', kangaroo: '[k]angourou', kiwi: '[k]iwi' }),
    consonant('l', 'l', { moon: '[l]une', rabbit: '[l]apin', lion: '[l]ion' }),
    consonant('m', 'm', { house: '[m]aison', hand: '[m]ain', sheep: '[m]outon' }),
    consonant('n', 'n', { nose: '[n]ez', cloud: '[n]uage', nest: '[n]id' }),
    vowel('o', 'o_open', { orange: '[o]range', ear: '[o]reille', bone: '[o]s' }),
    consonant('p', 'p', { apple: '[p]omme', fish: '[p]oisson', hen: '[p]oule' }),
    consonant('q', 'k', { skittle: '[qu]illes' }),
    consonant('r', 'r', { robot: '[r]obot', fox: '[r]enard', grapes: '[r]aisin' }),
    consonant('s', 's', { sun: '[s]oleil', mouse: '[s]ouris', snake: '[s]erpent' }),
    consonant('t', 't', { turtle: '[t]ortue', tomato: '[t]omate', train: '[t]rain' }),
    vowel('u', 'u', { moon: 'l[u]ne', bus: 'b[u]s', turtle: 'tort[u]e' }),
    consonant('v', 'v', { cow: '[v]ache', bicycle: '[v]élo', car: '[v]oiture' }),
    consonant('w', 'w', { kiwi: 'ki[w]i' }),
    consonant('x', 'ks', { taxi: 'ta[x]i' }),
    vowel('y', 'y', { yogurt: '[y]aourt', yoyo: '[y]oyo' }),
    consonant('z', 'z', { zebra: '[z]èbre' }),
    consonant('ch', 'ch', { cat: '[ch]at', dog: '[ch]ien', horse: '[ch]eval' }),
    vowel('ou', 'ou', { bear: '[ou]rs' }),
    vowel('on', 'on', { ball: 'ball[on]', sheep: 'mout[on]', pig: 'coch[on]' }),
  ],
};
