import { StyleSheet } from 'react-native';
import { BareButton, type BareButtonProps } from './Bare';

export interface TappableProps extends BareButtonProps {
  /** What a screen reader says. */
  label: string;
  /** For the roles checkbox, radio, switch and tab. */
  selected?: boolean;
}

export function Tappable({ label, role = 'button', selected, style, ...rest }: TappableProps) {
  const state = role === 'tab' ? { 'aria-selected': selected } : { 'aria-checked': selected };
  return (
    <BareButton
      role={role}
      aria-label={label}
      style={[style, rest.disabled && styles.disabled]}
      {...state}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ disabled: { opacity: 0.4 } });
