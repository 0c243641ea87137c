import { createThemedStyles, RADIUS, SIZE, SPACE } from '@/theme';
import { ActionButton, type ActionButtonProps } from './ActionButton';
import { useToastClearance } from './useToastClearance';

/** The bottom padding that keeps a list's last row clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = SIZE.button + 2 * SPACE.xxl;

export function FloatingButton(
  props: Pick<ActionButtonProps, 'label' | 'icon' | 'onPress'>,
) {
  const styles = useStyles();
  useToastClearance(SIZE.button + SPACE.lg);
  return <ActionButton {...props} style={styles.button} />;
}

const useStyles = createThemedStyles(palette => ({
  button: {
    position: 'absolute',
    right: SPACE.lg,
    bottom: SPACE.lg,
    paddingHorizontal: SPACE.xl,
    borderRadius: RADIUS.pill,
    boxShadow: `0 6px 16px ${palette.shadow}`,
  },
}));
