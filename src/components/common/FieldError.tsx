import type { StyleProp, TextStyle } from 'react-native';
import { AppText } from './AppText';

interface FieldErrorProps {
  message: string;
  style?: StyleProp<TextStyle>;
}

/** The validation message below a form field, which screen readers announce. */
export function FieldError({ message, style }: FieldErrorProps) {
  return (
    <AppText
      role="alert"
      accessibilityLiveRegion="polite"
      variant="caption"
      color="danger"
      style={style}
    >
      {message}
    </AppText>
  );
}
