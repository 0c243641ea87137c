import { ScreenHeader } from '@/components/common';

export function LibrariesScreen() {
  return <ScreenHeader title="Libraries" />;
}
