import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Copy } from '@/components/common/Copy';
import { Touchable } from '@/components/common/Touchable';
import { colours, radius, space, tints } from '@/constants/theme';
import { useAdultText } from '@/i18n/menus/useAdultText';
import type { GateQuestion } from '@/rules/gate';
import { useApp } from '@/store/store';

const HINTS = { wrong: 'gate.wrong', oneFinger: 'gate.oneFinger', slowly: 'gate.slowly' } as const;

export function TimesQuestion({ question }: { question: GateQuestion }): ReactElement {
  const t = useAdultText();
  const choice = useApp((state) => state.gateChoice);
  const hint = useApp((state) => state.gateHint);
  const answerGate = useApp((state) => state.answerGate);
  const [left, right] = question.factors;
  const spoken = t('gate.spoken', { left, right });
  useEffect(() => AccessibilityInfo.announceForAccessibility(spoken), [spoken]);

  return (
    <>
      <View role="status">
        <Copy testID="gate-question" kind="title" centred style={styles.sum}>
          {left} × {right}
        </Copy>
        <View style={styles.hint}>
          <Copy testID="gate-hint" kind="note" centred colour={hint ? tints.brick : undefined}>
            {t(hint ? HINTS[hint] : 'gate.prompt')}
          </Copy>
        </View>
      </View>
      <View role="group" aria-label={spoken} style={styles.answers}>
        {question.answers.map((answer, place) => (
          <Touchable
            key={place}
            testID={`gate-answer-${place}`}
            label={String(answer)}
            edge={tints.outline}
            onPress={() => answerGate(answer)}
            style={[styles.answer, answer === choice && styles.chosen]}
          >
            <Copy kind="figure" centred style={styles.digits}>
              {answer}
            </Copy>
          </Touchable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  sum: { fontSize: 46, lineHeight: 56 },
  // Room for two lines, so that a new hint does not move the answers.
  hint: { minHeight: 42, justifyContent: 'center' },
  answers: { flexDirection: 'row', gap: space.small },
  answer: { flex: 1, minHeight: 60, borderRadius: radius.row, backgroundColor: colours.paper },
  chosen: { backgroundColor: colours.grass },
  digits: { fontSize: 24 },
});
