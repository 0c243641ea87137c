import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText, Touchable } from '@/components/common';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { SIZE } from '@/theme';

interface MyLibrariesHeadingProps {
  isEditable: boolean;
  style?: StyleProp<ViewStyle>;
}

export function MyLibrariesHeading({
  isEditable,
  style,
}: MyLibrariesHeadingProps) {
  const { navigate } = useAppNavigation();
  return (
    <View style={[styles.row, style]}>
      <AppText
        role="heading"
        variant="label"
        color="secondaryText"
        style={styles.title}
      >
        My libraries
      </AppText>
      {isEditable && (
        <Touchable
          aria-label="Edit libraries"
          onPress={() => navigate('EditLibraries')}
          style={styles.edit}
        >
          <AppText variant="label" color="accent">
            Edit
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 2,
  },
  title: { flex: 1 },
  edit: {
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
