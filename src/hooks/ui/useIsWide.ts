import { useWindowDimensions } from 'react-native';

/** Whether this is a desk's screen rather than a phone's. */
export const useIsWide = () => useWindowDimensions().width >= 1000;
