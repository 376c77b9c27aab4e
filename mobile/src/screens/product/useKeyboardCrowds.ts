import { useEffect, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { closeUpHeight } from './preview/CloseUp';
import { topBarHeight } from './TopBar';

/** A field with its label and two lines of error, and the footer under it. */
const fieldAndFooter = 200;

/** Whether the keyboard leaves so little room under the close-up that the footer would cover the field. */
export function useKeyboardCrowds(): boolean {
  const { height, fontScale } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const [keyboard, setKeyboard] = useState(0);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) => setKeyboard(endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setKeyboard(0)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  const room = height - top - topBarHeight - closeUpHeight(height) - keyboard;
  return keyboard > 0 && room < fieldAndFooter * fontScale;
}
