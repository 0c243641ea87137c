import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common';
import type { ChapterBlock } from '@/handbook/types';
import { getPaletteTint, RADIUS, SPACE, usePalette } from '@/theme';
import { ProseList } from './ProseList';
import { ProseText } from './ProseText';

export function ProseBlock({ block }: { block: ChapterBlock }) {
  const palette = usePalette();

  if ('heading' in block) {
    return (
      <AppText role="heading" variant="title" style={styles.heading}>
        {block.heading}
      </AppText>
    );
  }
  if ('steps' in block) {
    return <ProseList entries={block.steps} isNumbered />;
  }
  if ('bullets' in block) {
    return <ProseList entries={block.bullets} />;
  }
  if ('tip' in block) {
    return (
      <View style={styles.tip}>
        <View style={styles.tipIcon}>
          <Lightbulb size={20} color={palette.accent} />
        </View>
        <ProseText text={block.tip} />
      </View>
    );
  }
  return <ProseText text={block.paragraph} />;
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACE.md, marginBottom: -SPACE.xs },
  tip: {
    flexDirection: 'row',
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.lg,
    backgroundColor: getPaletteTint('accent'),
  },
  tipIcon: { paddingTop: 3 },
});
