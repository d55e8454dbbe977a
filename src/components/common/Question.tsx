import type { ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';

import { space, tints } from '@/constants/theme';
import { ModalShield } from '@/touch/doubleTap';

import { Button } from './Button';
import { Copy } from './Copy';
import { Panel } from './Panel';

interface QuestionProps {
  title: string;
  detail: string;
  confirmLabel: string;
  cancelLabel: string;
  /** Red unless nothing is lost by saying yes. */
  confirmLook?: 'danger' | 'primary';
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before something is lost. The safe answer comes first, so it takes the keyboard's focus. */
export function Question(props: QuestionProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={props.onCancel}
    >
      <ScrollView style={styles.veil} contentContainerStyle={styles.centre}>
        <Panel frameStyle={styles.frame} style={styles.card}>
          <Copy kind="title">{props.title}</Copy>
          <Copy>{props.detail}</Copy>
          <Button
            look="secondary"
            label={props.cancelLabel}
            onPress={props.onCancel}
            testID="cancel"
          />
          <Button
            look={props.confirmLook ?? 'danger'}
            label={props.confirmLabel}
            onPress={props.onConfirm}
            testID="confirm"
          />
        </Panel>
      </ScrollView>
      <ModalShield />
    </Modal>
  );
}

const styles = StyleSheet.create({
  veil: { backgroundColor: tints.veil },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.gutter,
    paddingVertical: 60,
  },
  frame: { width: '100%', maxWidth: 380 },
  card: { padding: 20, gap: space.medium },
});
