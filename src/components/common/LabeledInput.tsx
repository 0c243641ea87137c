import { useState } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADIUS, SIZE, SPACE } from '@/theme';
import { AppText } from './AppText';
import { BareInput, type BareInputProps } from './BareInput';
import { FieldError } from './FieldError';

interface LabeledInputProps extends BareInputProps {
  label: string;
  error?: string;
}

export function LabeledInput({
  label,
  error,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: LabeledInputProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      <AppText variant="label" color="secondaryText" style={styles.caption}>
        {label}
      </AppText>
      <BareInput
        aria-label={label}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
          style,
        ]}
      />
      {error !== undefined && (
        <FieldError message={error} style={styles.caption} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  field: { gap: SPACE.sm },
  caption: { paddingHorizontal: 2 },
  input: {
    minHeight: SIZE.button,
    paddingHorizontal: 14,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  focused: { borderColor: palette.accent },
  invalid: { borderColor: palette.danger },
}));
