import { StyleSheet, View } from 'react-native';
import {
  AppText,
  IconTile,
  ScreenHeader,
  ScrollScreen,
} from '@/components/common';
import { CHAPTER_ICONS } from '@/components/handbook/chapterIcons';
import { ChapterLinks } from '@/components/handbook/ChapterLinks';
import { ProseBlock } from '@/components/handbook/ProseBlock';
import { CHAPTERS } from '@/handbook';
import type { AppScreenProps } from '@/navigation/routes';
import { SPACE } from '@/theme';

/** Keeps the longest word of a title on one line of a narrow phone. */
const MAX_TITLE_SCALE = 1.5;

export function HandbookChapterScreen({
  navigation,
  route,
}: AppScreenProps<'HandbookChapter'>) {
  const index = CHAPTERS.findIndex(({ id }) => id === route.params.chapterId);
  const chapter = CHAPTERS[index];

  return (
    // The key resets the scroll position for each chapter.
    <ScrollScreen
      key={chapter.id}
      header={<ScreenHeader title="Handbook" onBack={navigation.goBack} />}
      contentContainerStyle={styles.page}
    >
      <View style={styles.opening}>
        <View style={styles.chapterNumber}>
          <IconTile icon={CHAPTER_ICONS[chapter.id]} />
          <AppText
            variant="label"
            color="secondaryText"
          >{`Chapter ${index + 1} of ${CHAPTERS.length}`}</AppText>
        </View>
        <AppText
          role="heading"
          variant="display"
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
        >
          {chapter.title}
        </AppText>
      </View>
      {chapter.blocks.map((block, blockIndex) => (
        <ProseBlock key={blockIndex} block={block} />
      ))}
      <ChapterLinks
        previous={CHAPTERS[index - 1]}
        next={CHAPTERS[index + 1]}
        onOpen={chapterId => navigation.setParams({ chapterId })}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: SPACE.xl, paddingTop: SPACE.xxl },
  opening: { gap: SPACE.md },
  chapterNumber: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
});
