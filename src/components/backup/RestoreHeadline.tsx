import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { AppText, IconTile } from '@/components/common';
import { SPACE } from '@/theme';

interface RestoreHeadlineProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

export function RestoreHeadline({
  icon,
  title,
  message,
}: RestoreHeadlineProps) {
  return (
    <View aria-live="polite" style={styles.headline}>
      <IconTile icon={icon} size={72} isRound />
      <AppText role="heading" variant="title" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="secondaryText" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center', gap: SPACE.sm, padding: SPACE.lg },
  title: { marginTop: SPACE.sm },
});
