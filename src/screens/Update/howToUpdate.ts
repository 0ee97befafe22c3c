import { useIsTooOld } from '../../contexts/network/appVersion';

export const howToUpdate = {
  advice: 'Get the new one where you installed it.',
  label: 'Check again',
  run: () => useIsTooOld.setState(false),
};
