import BookOpen from 'lucide-react-native/icons/book-open';
import Info from 'lucide-react-native/icons/info';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { ListRow, RowGroup } from '@/components/common';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { version } from '../../../package.json';

export function AboutSection() {
  const { navigate } = useAppNavigation();
  return (
    <RowGroup title="About">
      <ListRow
        icon={BookOpen}
        title="Handbook"
        subtitle="How everything works"
        onPress={() => navigate('Handbook')}
      />
      <ListRow
        icon={ShieldCheck}
        title="Privacy"
        subtitle="No account and no tracking. With sync off, nothing leaves this device."
        onPress={() => navigate('HandbookChapter', { chapterId: 'privacy' })}
      />
      <ListRow
        icon={Scale}
        title="Open-source licenses"
        onPress={() => navigate('Licenses')}
      />
      <ListRow
        icon={Info}
        iconColor="secondaryText"
        title="Version"
        value={version}
      />
    </RowGroup>
  );
}
