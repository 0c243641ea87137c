import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/common';
import { createThemedStyles, RADIUS, SPACE, useIsShortWindow } from '@/theme';
import { StageOverlay } from './StageOverlay';

interface StageCardProps extends PropsWithChildren {
  title: string;
  message?: string;
}

/** Explains, below the thumbnail, why there is no live model. Children are its actions. */
export function StageCard({ title, message, children }: StageCardProps) {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  return (
    <StageOverlay>
      <View
        aria-live="polite"
        style={[styles.card, isShortWindow && styles.besideModel]}
      >
        <View style={styles.texts}>
          <AppText role="heading" variant="bodyStrong" isCentered>
            {title}
          </AppText>
          {message !== undefined && (
            <AppText variant="caption" color="secondaryText" isCentered>
              {message}
            </AppText>
          )}
        </View>
        {children}
      </View>
    </StageOverlay>
  );
}

const useStyles = createThemedStyles(palette => ({
  card: {
    width: '100%',
    maxWidth: 400,
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.lg,
    backgroundColor: palette.floatingControl,
  },
  besideModel: { width: '36%', alignSelf: 'flex-end' },
  texts: { gap: SPACE.xs },
}));
