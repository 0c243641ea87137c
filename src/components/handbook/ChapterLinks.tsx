import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { StyleSheet } from 'react-native';
import { ListRow, RowGroup } from '@/components/common';
import type { Chapter, ChapterId } from '@/handbook/types';
import { SPACE } from '@/theme';

interface ChapterLinksProps {
  previous: Chapter | undefined;
  next: Chapter | undefined;
  onOpen(chapterId: ChapterId): void;
}

export function ChapterLinks({ previous, next, onOpen }: ChapterLinksProps) {
  return (
    <RowGroup style={styles.links}>
      {next && (
        <ListRow
          icon={ArrowRight}
          title="Next"
          subtitle={next.title}
          isTitleStrong
          hasChevron={false}
          onPress={() => onOpen(next.id)}
        />
      )}
      {previous && (
        <ListRow
          icon={ArrowLeft}
          iconColor="secondaryText"
          title="Previous"
          subtitle={previous.title}
          isTitleStrong
          hasChevron={false}
          onPress={() => onOpen(previous.id)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ links: { marginTop: SPACE.lg } });
