import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { faces } from '@/constants/faces';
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
      maxFontSizeMultiplier={2}
      style={[styles.field, invalid && styles.invalid]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    ...faces.strong,
    minHeight: size.button,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.row,
    borderWidth: size.outline,
    borderColor: tints.outline,
    backgroundColor: 'white',
    color: colours.ink,
    fontSize: 18,
  },
  invalid: { borderColor: tints.brick },
});
