import type { ReactElement, ReactNode } from 'react';
import { Text } from 'react-native';

import { colours } from '@/constants/theme';
import { fontFamilyOf, type Script } from '@/toykit/speech/languagePack';
import { useStage } from '@/toykit/stage/stage';
import { usePlay } from '@/toykit/stage/toy';

interface WritingProps {
  /** In stage units. */
  size: number;
  colour?: string;
  /** Defaults to the play language's. Digits and pinyin take `latin`. */
  script?: Script;
  testID?: string;
  children: ReactNode;
}

/** Text in the schoolbook face. It is part of the picture, so it grows with the stage alone. */
export function Writing({ size, colour, script, testID, children }: WritingProps): ReactElement {
  const { pack } = usePlay();
  const fontSize = size * useStage().unit;
  return (
    <Text
      testID={testID}
      allowFontScaling={false}
      style={{
        fontFamily: fontFamilyOf(script ?? pack.script),
        fontSize,
        lineHeight: fontSize * 1.35,
        color: colour ?? colours.ink,
        textAlign: 'center',
        includeFontPadding: false,
      }}
    >
      {children}
    </Text>
  );
}
