import type { Alphabet } from './alphabet';
import { consonant, groups, vowel } from './notation';

/** Korean. A letter is heard in a syllable, and each picture is announced by its own first one. */
export const alphabet: Alphabet = {
  cards: [
    consonant('ㄱ', 'ga', { bag: '[가]방', scissors: '[가]위', giraffe: '[기:gi]린' }),
    consonant('ㄴ', 'na', { butterfly: '[나]비', tree: '[나]무', snowman: '[눈:nun]사람' }),
    consonant('ㄷ', 'da', { squirrel: '[다]람쥐', carrot: '[당:dang]근', pig: '[돼:dwae]지' }),
    consonant('ㄹ', 'ra', { noodles: '[라]면', robot: '[로:ro]봇', rocket: '[로:ro]켓' }),
    consonant('ㅁ', 'ma', { hat: '[모:mo]자', rainbow: '[무:mu]지개' }),
    consonant('ㅂ', 'ba', { banana: '[바]나나', bus: '[버:beo]스', plane: '[비:bi]행기' }),
    consonant('ㅅ', 'sa', { apple: '[사]과', lion: '[사]자', watermelon: '[수:su]박' }),
    consonant('ㅇ', 'eung', { dog: '[강:gang]아지', bag: '가[방:bang]', cat: '고[양:yang]이' }),
    consonant('ㅈ', 'ja', { car: '[자]동차', bicycle: '[자]전거', glove: '[장:jang]갑' }),
    consonant('ㅊ', 'cha', { cheese: '[치:chi]즈', bed: '[침:chim]대', chocolate: '[초:cho]콜릿' }),
    consonant('ㅋ', 'ka', { elephant: '[코:ko]끼리', cake: '[케:ke]이크', koala: '[코:ko]알라' }),
    consonant('ㅌ', 'ta', { ostrich: '[타]조', rabbit: '[토:to]끼', tomato: '[토:to]마토' }),
    consonant('ㅍ', 'pa', { fly: '[파]리', grapes: '[포:po]도', pizza: '[피:pi]자' }),
    consonant('ㅎ', 'ha', { hippo: '[하]마', heart: '[하]트', tiger: '[호:ho]랑이' }),
    vowel('ㅏ', 'a', { baby: '[아]기', dad: '[아]빠', ice_cream: '[아]이스크림' }),
    vowel('ㅑ', 'ya', { baseball: '[야]구공', sock: '[양:yang]말' }),
    vowel('ㅓ', 'eo', { mum: '[엄:eom]마', zebra: '[얼:eol]룩말' }),
    vowel('ㅕ', 'yeo', { fox: '[여]우', queen: '[여]왕', pencil: '[연:yeon]필' }),
    vowel('ㅗ', 'o', { duck: '[오]리', cucumber: '[오]이', orange: '[오]렌지' }),
    vowel('ㅛ', 'yo', { yoyo: '[요]요', yogurt: '[요]거트' }),
    vowel('ㅜ', 'u', { milk: '[우]유', umbrella: '[우]산' }),
    vowel('ㅠ', 'yu', { stroller: '[유]모차', unicorn: '[유]니콘' }),
    vowel('ㅡ', 'eu', { bus: '버[스:seu]', cheese: '치[즈:jeu]', heart: '하[트:teu]' }),
    vowel('ㅣ', 'i', { igloo: '[이]글루', doll: '[인:in]형' }),
  ],
  sets: groups('ㅏ ㄱ ㅁ, ㅗ ㄴ ㅅ, ㅜ ㄷ ㅇ, ㅓ ㄹ ㅂ, ㅑ ㅈ ㅡ, ㅛ ㅎ ㅌ, ㅠ ㅊ ㅣ, ㅕ ㅋ ㅍ'),
  alike: groups(
    'ㄱ ㅋ, ㄷ ㅌ, ㅂ ㅍ, ㅅ ㅈ ㅊ, ㄴ ㅁ ㅇ, ㄴ ㄹ, ㅏ ㅑ ㅎ, ㅏ ㅓ, ㅓ ㅕ ㅗ ㅛ, ㅗ ㅜ',
    'ㅜ ㅠ ㅡ, ㅑ ㅕ ㅛ ㅠ',
  ),
};
