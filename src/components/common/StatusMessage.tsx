import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { ChapterId } from '@/handbook/types';
import { SPACE, useIsShortWindow, type ColorName } from '@/theme';
import { ActionButton, type ActionButtonProps } from './ActionButton';
import { AppText } from './AppText';
import { HandbookLink } from './HandbookLink';
import { IconTile } from './IconTile';

export interface StatusMessageProps extends PropsWithChildren {
  icon: LucideIcon;
  iconColor?: ColorName;
  title: string;
  message?: string;
  action?: Omit<ActionButtonProps, 'style'>;
  /** Adds a "Learn more" link to this handbook chapter. */
  chapterId?: ChapterId;
}

/** An empty or error state, centered in the available space. */
export function StatusMessage({
  icon,
  iconColor,
  title,
  message,
  action,
  chapterId,
  children,
}: StatusMessageProps) {
  const isShortWindow = useIsShortWindow();
  return (
    <ScrollView
      contentContainerStyle={styles.container}
      keyboardShouldPersistTaps="handled"
    >
      {!isShortWindow && (
        <IconTile icon={icon} color={iconColor} size={72} isRound />
      )}
      <View style={styles.texts}>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="secondaryText" isCentered>
            {message}
          </AppText>
        )}
      </View>
      <View style={styles.actions}>
        {action && <ActionButton {...action} style={styles.action} />}
        {children}
        {chapterId !== undefined && <HandbookLink chapterId={chapterId} />}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.lg,
    padding: SPACE.xxl,
  },
  texts: { width: '100%', maxWidth: 320, gap: SPACE.sm },
  actions: { maxWidth: '100%', alignItems: 'center', gap: SPACE.xs },
  action: { paddingHorizontal: SPACE.xxl },
});
