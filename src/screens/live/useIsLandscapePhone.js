import { useWindowDimensions } from 'react-native';
import { useIsTablet } from '../../hooks/useIsTablet';

export function useIsLandscapePhone() {
  const { width, height } = useWindowDimensions();
  return !useIsTablet() && width > height;
}
