import { useWindowDimensions } from 'react-native';

/** The window's width as its text meets it: 390 points hold only 195 points' worth of text at 200%. */
export function useTextRoom(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** Whether text needs the whole width, because long words would break beside a picture or in columns. */
export const useCramped = () => useTextRoom() < 270;
