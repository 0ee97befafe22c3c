import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { RootParams, TabParams } from '../../types/app/routes';

export const useAppNavigation = () => useNavigation<NativeStackNavigationProp<RootParams>>();

/** Closes whatever is open above the tabs. */
export function useOpenTab() {
  const navigation = useAppNavigation();
  return (screen: keyof TabParams) => navigation.navigate('Tabs', { screen }, { pop: true });
}

export function useOpenPlayer() {
  const navigation = useAppNavigation();
  return (userId: string) => navigation.navigate('Player', { userId });
}
