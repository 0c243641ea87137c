import {
  ListRow,
  RowGroup,
  ScreenHeader,
  ScrollScreen,
} from '@/components/common';
import { CHAPTER_ICONS } from '@/components/handbook/chapterIcons';
import { CHAPTERS } from '@/handbook';
import type { AppScreenProps } from '@/navigation/routes';

export function HandbookScreen({ navigation }: AppScreenProps<'Handbook'>) {
  return (
    <ScrollScreen
      header={<ScreenHeader title="Handbook" onBack={navigation.goBack} />}
    >
      <RowGroup footnote="The handbook is part of the app, so it works offline.">
        {CHAPTERS.map(({ id, title, summary }) => (
          <ListRow
            key={id}
            icon={CHAPTER_ICONS[id]}
            title={title}
            subtitle={summary}
            isTitleStrong
            onPress={() =>
              navigation.navigate('HandbookChapter', { chapterId: id })
            }
          />
        ))}
      </RowGroup>
    </ScrollScreen>
  );
}
