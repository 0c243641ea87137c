import { StyleSheet, Text } from 'react-native';
import { AppText } from '@/components/common';

/** Reading text, with the parts between double asterisks in bold. */
export function ProseText({ text }: { text: string }) {
  return (
    <AppText style={styles.prose}>
      {text.split('**').map((part, index) => (
        <Text key={index} style={index % 2 === 1 && styles.strong}>
          {part}
        </Text>
      ))}
    </AppText>
  );
}

const styles = StyleSheet.create({
  prose: { flexShrink: 1, fontSize: 17, lineHeight: 26 },
  strong: { fontWeight: '600' },
});
