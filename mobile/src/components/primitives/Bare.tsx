import type { ComponentType, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  Text,
  View,
  type PressableProps,
  type TextProps,
  type ViewProps,
} from 'react-native';

// The parts that a list draws by the hundred, with only the props that their twins in Bare.web.tsx take.

export type BareViewProps = Pick<ViewProps, 'style' | 'testID' | 'children'>;

export const BareView: ComponentType<BareViewProps> = View;

export interface BareTextProps extends Pick<
  TextProps,
  | 'style'
  | 'children'
  | 'numberOfLines'
  | 'aria-label'
  | 'ellipsizeMode'
  | 'maxFontSizeMultiplier'
  | 'selectable'
> {
  role?: 'heading' | 'alert';
  'aria-live'?: 'polite';
}

export const BareText = Text as ComponentType<BareTextProps>;

export interface BareButtonProps
  extends
    Pick<ViewProps, 'style'>,
    Pick<
      PressableProps,
      'accessibilityHint' | `aria-${'label' | 'busy' | 'checked' | 'selected' | 'expanded'}`
    > {
  role?: 'button' | 'checkbox' | 'radio' | 'switch' | 'tab';
  disabled?: boolean;
  /** In a browser, takes the keyboard's focus as it appears. */
  autoFocus?: boolean;
  onPress?: () => void;
  children?: ReactNode;
}

export function BareButton({ style, autoFocus: _webOnly, ...rest }: BareButtonProps) {
  return <Pressable style={({ pressed }) => [style, pressed && styles.pressed]} {...rest} />;
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
