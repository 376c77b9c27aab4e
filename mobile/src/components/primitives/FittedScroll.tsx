import { ScrollView, type ScrollViewProps } from 'react-native';

/** For content that mostly fits, as in a sheet or a footer: it neither bounces then nor swallows a tap to close the keyboard. */
export function FittedScroll(props: ScrollViewProps) {
  return <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled" {...props} />;
}
