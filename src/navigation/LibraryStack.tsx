import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ItemGridScreen } from '@/screens/ItemGridScreen';
import { LibrariesScreen } from '@/screens/LibrariesScreen';
import type { LibraryStackParams } from './routes';

const Stack = createNativeStackNavigator<LibraryStackParams>();

export function LibraryStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Libraries" component={LibrariesScreen} />
      <Stack.Screen name="ItemGrid" component={ItemGridScreen} />
      <Stack.Screen name="StackGrid" component={ItemGridScreen} />
    </Stack.Navigator>
  );
}
