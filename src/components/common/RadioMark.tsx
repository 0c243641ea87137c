import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { usePalette } from '@/theme';

export function RadioMark({ isChecked }: { isChecked: boolean }) {
  const palette = usePalette();
  return isChecked ? (
    <CircleCheck size={22} color={palette.accent} />
  ) : (
    <Circle size={22} color={palette.secondaryText} />
  );
}
