import type { Alphabet } from './alphabet';
import { character, groups } from './notation';

/** Mandarin, simplified. A card says its dictionary tone. */
export const alphabet: Alphabet = {
  cards: [
    character('日:ri4:rì', 'sun', { sunflower: '向[日]葵' }),
    character('月:yue4:yuè', 'moon', { moon: '[月]亮', mooncake: '[月]饼' }),
    character('山:shan1:shān', 'mountain', { goat: '[山]羊', cave: '[山]洞' }),
    character('水:shui3:shuǐ', 'water', { water: '[水]', cup: '[水]杯', jellyfish: '[水]母' }),
    character('火:huo3:huǒ', 'fire', { train: '[火]车', rocket: '[火]箭', volcano: '[火]山' }),
    character('木:mu4:mù', 'tree', { log: '[木]头', rocking_horse: '[木]马', xylophone: '[木]琴' }),
    character('石:shi2:shí', 'stone', { stone: '[石]头' }),
    character('云:yun2:yún', 'cloud', { cloud: '[云]朵' }),
    character('雨:yu3:yǔ', 'rain', { rain: '[雨]点', umbrella: '[雨]伞', boot: '[雨]鞋' }),
    character('雪:xue3:xuě', 'snow', { snow: '[雪]花', snowman: '[雪]人' }),
    character('人:ren2:rén', 'person', { snowman: '雪[人]', robot: '机器[人]', alien: '外星[人]' }),
    character('大:da4:dà', 'big', { elephant: '[大]象', tree: '[大]树', mountain: '[大]山' }),
    character('小:xiao3:xiǎo', 'chick', { chick: '[小]鸡', cat: '[小]猫', pig: '[小]猪' }),
    character('口:kou3:kǒu', 'mouth', { harmonica: '[口]琴' }),
    character('耳:er3:ěr', 'ear', { ear: '[耳]朵' }),
    character('手:shou3:shǒu', 'hand', { finger: '[手]指', glove: '[手]套', watch: '[手]表' }),
    character('牙:ya2:yá', 'tooth', { tooth: '[牙]齿', toothbrush: '[牙]刷' }),
    character('心:xin1:xīn', 'heart', { heart: '爱[心]' }),
    character('牛:niu2:niú', 'cow', { milk: '[牛]奶' }),
    character('羊:yang2:yáng', 'sheep', { sheep: '绵[羊]', goat: '山[羊]' }),
    character('马:ma3:mǎ', 'horse', { horse: '小[马]', zebra: '斑[马]', hippo: '河[马]' }),
    character('鸟:niao3:niǎo', 'bird', { nest: '[鸟]窝' }),
    character('鱼:yu2:yú', 'fish', { fish: '小[鱼]', whale: '鲸[鱼]', octopus: '章[鱼]' }),
    character('虫:chong2:chóng', 'worm', { beetle: '[虫]子' }),
    character('兔:tu4:tù', 'rabbit', { rabbit: '[兔]子' }),
    character('米:mi3:mǐ', 'rice', { rice: '[米]饭' }),
    character('瓜:gua1:guā', 'watermelon', {
      watermelon: '西[瓜]',
      pumpkin: '南[瓜]',
      cucumber: '黄[瓜]',
    }),
    character('果:guo3:guǒ', 'apple', { juice: '[果]汁', jam: '[果]酱' }),
    character('车:che1:chē', 'car', { car: '汽[车]', train: '火[车]', truck: '卡[车]' }),
    character('门:men2:mén', 'door', { door: '大[门]' }),
    character('书:shu1:shū', 'book', { book: '[书]本', bag: '[书]包' }),
  ],
  sets: groups(
    '人 口 山, 大 月 手, 小 日 牛, 火 耳 马, 木 云 心, 水 虫 羊, 门 雨 石, 米 鸟 车',
    '牙 果 兔, 鱼 书, 雪 瓜',
  ),
  alike: groups(
    '雨 鱼 云 月 雪, 火 果 瓜, 手 口, 水 石 书 手 山, 羊 牙, 牛 鸟, 小 鸟, 木 兔 书',
    '人 门, 大 马 牙 瓜, 日 石, 车 虫',
  ),
};
