import { useState } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ActionButton, AppText, LoadFailure } from '@/components/common';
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
      <LoadFailure title={title} message={message} onRetry={onRetry}>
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
      </LoadFailure>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(palette => ({
  screen: { flex: 1, backgroundColor: palette.background },
  cause: { marginTop: SPACE.md },
}));
