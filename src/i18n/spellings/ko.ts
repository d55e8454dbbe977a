import { bySyllables } from './notation';

/** Korean. No word changes a consonant across its blocks. */
export const words = bySyllables([
  // Two open blocks, made of letters that have cards.
  {
    butterfly: '나:na 비:bi',
    duck: '오:o 리:ri',
    cucumber: '오:o 이:i',
    fly: '파:pa 리:ri',
    lion: '사:sa 자:ja',
    hippo: '하:ha 마:ma',
    milk: '우:u 유:yu',
    fox: '여:yeo 우:u',
    baby: '아:a 기:gi',
    hat: '모:mo 자:ja',
    grapes: '포:po 도:do',
    train: '기:gi 차:cha',
    tree: '나:na 무:mu',
    bus: '버:beo 스:seu',
    pizza: '피:pi 자:ja',
    cheese: '치:chi 즈:jeu',
    heart: '하:ha 트:teu',
    sofa: '소:so 파:pa',
    ostrich: '타:ta 조:jo',
    earth: '지:ji 구:gu',
  },
  // Tense consonants, joined vowels, and three open blocks.
  {
    rabbit: '토:to 끼:kki',
    dad: '아:a 빠:ppa',
    apple: '사:sa 과:gwa',
    pig: '돼:dwae 지:ji',
    whale: '고:go 래:rae',
    banana: '바:ba 나:na 나:na',
    tomato: '토:to 마:ma 토:to',
    stroller: '유:yu 모:mo 차:cha',
    cake: '케:ke 이:i 크:keu',
    elephant: '코:ko 끼:kki 리:ri',
    frog: '개:gae 구:gu 리:ri',
    rainbow: '무:mu 지:ji 개:gae',
  },
  // Blocks closed by a consonant.
  {
    mum: '엄:eom 마:ma',
    bag: '가:ga 방:bang',
    umbrella: '우:u 산:san',
    giraffe: '기:gi 린:rin',
    watermelon: '수:su 박:bak',
    box: '상:sang 자:ja',
    cat: '고:go 양:yang 이:i',
    dog: '강:gang 아:a 지:ji',
    tiger: '호:ho 랑:rang 이:i',
    plane: '비:bi 행:haeng 기:gi',
    car: '자:ja 동:dong 차:cha',
    grandma: '할:hal 머:meo 니:ni',
    ice_cream: '아:a 이:i 스:seu 크:keu 림:rim',
  },
]);
