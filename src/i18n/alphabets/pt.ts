import type { Alphabet } from './alphabet';
import { consonant, SILENT, vowel } from './notation';

/** Brazilian Portuguese. A final o sounds as u, and a final te as tchi. */
export const alphabet: Alphabet = {
  cards: [
    vowel('a', 'a', { bee: '[a]belha', plane: '[a]vião', tree: '[á]rvore' }),
    consonant('b', 'b', { ball: '[b]ola', banana: '[b]anana', boat: '[b]arco' }),
    consonant('c', 'k', { house: '[c]asa', horse: '[c]avalo', dog: '[c]achorro' }),
    consonant('ç', 's', { apple: 'ma[ç]ã', clown: 'palha[ç]o', heart: 'cora[ç]ão' }),
    consonant('d', 'd', { dice: '[d]ado', finger: '[d]edo', dragon: '[d]ragão' }),
    vowel('e', 'e', { elephant: '[e]lefante' }),
    consonant('f', 'f', { seal: '[f]oca', flower: '[f]lor', ant: '[f]ormiga' }),
    consonant('g', 'g', { cat: '[g]ato', hen: '[g]alinha', rooster: '[g]alo' }),
    consonant('h', SILENT, { hippo: '[h]ipopótamo', helicopter: '[h]elicóptero' }),
    vowel('i', 'i', { island: '[i]lha', igloo: '[i]glu' }),
    consonant('j', 'j', { crocodile: '[j]acaré', window: '[j]anela', ladybird: '[j]oaninha' }),
    consonant('k', 'k', { kiwi: '[k]iwi' }),
    consonant('l', 'l', { lion: '[l]eão', moon: '[l]ua', milk: '[l]eite' }),
    consonant('m', 'm', { monkey: '[m]acaco', hand: '[m]ão', watermelon: '[m]elancia' }),
    consonant('n', 'n', { nose: '[n]ariz', cloud: '[n]uvem', nest: '[n]inho' }),
    vowel('o', 'o', { egg: '[o]vo', sheep: '[o]velha', eye: '[o]lho' }),
    consonant('p', 'p', { duck: '[p]ato', fish: '[p]eixe', pig: '[p]orco' }),
    consonant('q', 'k', { cheese: '[qu]eijo' }),
    consonant('r', 'rr', { mouse: '[r]ato', robot: '[r]obô', queen: '[r]ainha' }),
    consonant('s', 's', { frog: '[s]apo', sun: '[s]ol', shoe: '[s]apato' }),
    consonant('t', 't', { turtle: '[t]artaruga', tomato: '[t]omate', drum: '[t]ambor' }),
    vowel('u', 'u', { grapes: '[u]va', bear: '[u]rso', unicorn: '[u]nicórnio' }),
    consonant('v', 'v', { cow: '[v]aca', candle: '[v]ela', volcano: '[v]ulcão' }),
    consonant('w', 'w', { kiwi: 'ki[w]i' }),
    consonant('x', 'ch', { cup: '[x]ícara', xylophone: '[x]ilofone' }),
    consonant('y', 'y', { noodles: '[y]akisoba' }),
    consonant('z', 'z', { zebra: '[z]ebra', zip: '[z]íper' }),
    consonant('ch', 'ch', { key: '[ch]ave', hat: '[ch]apéu', rain: '[ch]uva' }),
    consonant('lh', 'lh', { bee: 'abe[lh]a', rabbit: 'coe[lh]o', leaf: 'fo[lh]a' }),
    consonant('nh', 'nh', { hen: 'gali[nh]a', spider: 'ara[nh]a', worm: 'mi[nh]oca' }),
  ],
};
