import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colours, radius, size, tints } from '@/constants/theme';

interface TextFieldProps extends TextInputProps {
  label: string;
  invalid: boolean;
}

export function TextField({ label, invalid, ...rest }: TextFieldProps): ReactElement {
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      style={[styles.field, invalid && styles.invalid]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: size.button,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: tints.outline,
    backgroundColor: colours.card,
    color: colours.ink,
    fontSize: 18,
  },
  invalid: { borderColor: tints.brick },
});
