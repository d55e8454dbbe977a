import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Copy } from '@/components/common/Copy';
import { Touchable } from '@/components/common/Touchable';
import { colours, radius, space, tints } from '@/constants/theme';
import { useAdultText } from '@/i18n/menus/useAdultText';
import type { GateQuestion } from '@/rules/gate';

interface TimesQuestionProps {
  question: GateQuestion;
  /** Whether the last answer was wrong. */
  missed: boolean;
  onAnswer: (answer: number) => void;
}

export function TimesQuestion({ question, missed, onAnswer }: TimesQuestionProps): ReactElement {
  const t = useAdultText();
  const [left, right] = question.factors;
  const spoken = t('gate.spoken', { left, right });
  useEffect(() => AccessibilityInfo.announceForAccessibility(spoken), [spoken]);

  return (
    <>
      <Copy kind="note" centred colour={missed ? tints.brick : undefined}>
        {missed ? t('gate.wrong') : t('gate.prompt')}
      </Copy>
      <View role="status">
        <Copy testID="gate-question" kind="figure" centred style={styles.sum}>
          {left} × {right}
        </Copy>
      </View>
      <View role="group" aria-label={spoken} style={styles.answers}>
        {question.answers.map((answer, place) => (
          <Touchable
            key={place}
            testID={`gate-answer-${place}`}
            label={String(answer)}
            onPress={() => onAnswer(answer)}
            style={styles.answer}
          >
            <Copy kind="figure" colour={colours.pine} centred style={styles.digits}>
              {answer}
            </Copy>
          </Touchable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  sum: { fontSize: 44, lineHeight: 56, marginVertical: 4 },
  answers: { flexDirection: 'row', gap: space.small },
  answer: {
    flex: 1,
    minHeight: 60,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colours.grass,
    backgroundColor: tints.pineWash,
  },
  digits: { fontSize: 22 },
});
