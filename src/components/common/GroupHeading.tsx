import { StyleSheet } from 'react-native';
import { SPACE } from '@/theme';
import { AppText } from './AppText';

export function GroupHeading({ children }: { children: string }) {
  return (
    <AppText
      role="heading"
      variant="label"
      color="secondaryText"
      style={styles.heading}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: 2, paddingTop: SPACE.xs },
});
