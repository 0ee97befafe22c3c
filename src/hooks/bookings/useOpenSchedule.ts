import { useAppNavigation, useOpenTab } from '../ui/useAppNavigation';

/** Without a centre, the user chooses one first. */
export function useOpenSchedule() {
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  return (centreId?: string | null) =>
    centreId ? navigation.navigate('Schedule', { centreId }) : openTab('Centres');
}
