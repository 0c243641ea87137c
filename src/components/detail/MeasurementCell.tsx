import { View } from 'react-native';
import { AppText } from '@/components/common';

export function MeasurementCell({
  label,
  value,
}: {
  label: string;
  value: string;
}) {
  return (
    <View accessible>
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
      <AppText variant="headline" isTabular>
        {value}
      </AppText>
    </View>
  );
}
