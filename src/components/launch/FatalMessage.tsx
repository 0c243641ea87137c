import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ActionButton, AppText, StatusMessage } from '@/components/common';
import { createThemedStyles, SPACE } from '@/theme';

interface FatalMessageProps {
  title: string;
  message: string;
  error: unknown;
  onRetry(): void;
}

/** Replaces the whole app. The technical cause is available for a bug report. */
export function FatalMessage({
  title,
  message,
  error,
  onRetry,
}: FatalMessageProps) {
  const styles = useStyles();
  const [isCauseVisible, setIsCauseVisible] = useState(false);

  return (
    <SafeAreaView style={styles.screen}>
      <StatusMessage
        icon={CircleAlert}
        iconColor="danger"
        title={title}
        message={message}
        action={{ label: 'Try again', icon: RotateCw, onPress: onRetry }}
      >
        {isCauseVisible ? (
          <AppText
            selectable
            variant="caption"
            color="secondaryText"
            isCentered
            style={styles.cause}
          >
            {String(error)}
          </AppText>
        ) : (
          <ActionButton
            variant="plain"
            label="Show details"
            onPress={() => setIsCauseVisible(true)}
          />
        )}
      </StatusMessage>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(palette => ({
  screen: { flex: 1, backgroundColor: palette.background },
  cause: { marginTop: SPACE.md },
}));
