import { CaptionBar, type CaptionBarProps } from '@/components/common';
import { useAppNavigation } from '@/navigation/useAppNavigation';

interface MyLibrariesHeadingProps extends Pick<CaptionBarProps, 'style'> {
  isEditable: boolean;
}

export function MyLibrariesHeading({
  isEditable,
  style,
}: MyLibrariesHeadingProps) {
  const { navigate } = useAppNavigation();
  const editAction = {
    label: 'Edit',
    accessibilityLabel: 'Edit libraries',
    onPress: () => navigate('EditLibraries'),
  };
  return (
    <CaptionBar
      caption="My libraries"
      action={isEditable ? editAction : undefined}
      style={style}
    />
  );
}
