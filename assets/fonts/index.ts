// The files are made by `npm run fonts`.
export const fonts: Record<'latin' | 'ja' | 'zh' | 'ko', number> = {
  latin: require('./latin.ttf'),
  ja: require('./ja.ttf'),
  zh: require('./zh.ttf'),
  ko: require('./ko.ttf'),
};
