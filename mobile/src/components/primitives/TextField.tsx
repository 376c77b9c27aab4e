import { controlHeight, fontSize, radius, space } from '@giftshop/contract/tokens/scale';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { fontFamily } from '../../theme/fonts';
import { makeStyles, useColors } from '../../theme/theme';
import { Boundary } from './Boundary';
import { Text } from './Text';

/** What a `ref` to a field holds: `focus()`, `blur()`. */
export type TextFieldHandle = TextInput;

const digitWidth = 8;

interface Props extends TextInputProps {
  label: string;
  error?: string;
  hint?: string;
  /** Across from the label: "Optional". */
  aside?: string;
  /** After the aside: "3/12". */
  counter?: string;
  /** A pill with no visible label, for searching. */
  pill?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextFieldHandle>;
}

export function TextField({
  label,
  error,
  hint,
  aside,
  counter,
  pill,
  leading,
  trailing,
  containerStyle,
  ...input
}: Props) {
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.field, containerStyle]}>
      {!pill && (
        <View style={styles.labels}>
          <Text weight="medium" style={styles.label}>
            {label}
          </Text>
          {!!aside && (
            <Text variant="caption" color="mutedOnGrey">
              {aside}
            </Text>
          )}
          {!!counter && (
            <Boundary style={[styles.counterRoom, { width: counter.length * digitWidth }]}>
              <Text variant="caption" color="mutedOnGrey" style={styles.counter}>
                {counter}
              </Text>
            </Boundary>
          )}
        </View>
      )}
      <View style={[styles.box, pill && styles.pill, focused && styles.focused, !!error && styles.invalid]}>
        {leading}
        <Boundary style={[styles.inputRoom, input.multiline && styles.multiline]}>
          <TextInput
            aria-label={label}
            aria-invalid={!!error}
            accessibilityHint={error ?? hint}
            placeholderTextColor={pill ? colors.mutedOnGrey : colors.muted}
            maxFontSizeMultiplier={2}
            {...input}
            style={[styles.input, input.multiline && styles.multiline, input.style]}
            onFocus={(event) => {
              setFocused(true);
              input.onFocus?.(event);
            }}
            onBlur={(event) => {
              setFocused(false);
              input.onBlur?.(event);
            }}
          />
        </Boundary>
        {trailing}
      </View>
      {error ? (
        <FieldError message={error} />
      ) : (
        !!hint && (
          <Text variant="caption" color="mutedOnGrey">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

export function FieldError({ message }: { message: string }) {
  return (
    <Text role="alert" aria-live="polite" variant="caption" weight="medium" color="danger">
      {message}
    </Text>
  );
}

const useStyles = makeStyles((colors) => ({
  field: { gap: 6 },
  labels: { flexDirection: 'row', alignItems: 'baseline', gap: space.xs },
  label: { flex: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  pill: {
    // A pill at one line, which stays a rounded box as it grows.
    borderRadius: space.lg,
    borderColor: colors.inset,
    backgroundColor: colors.inset,
    paddingRight: 0,
  },
  focused: { borderColor: colors.ink },
  invalid: { borderColor: colors.danger },
  counterRoom: { alignSelf: 'center', height: 16 },
  counter: { textAlign: 'right' },
  inputRoom: { flex: 1, minHeight: controlHeight.medium },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: controlHeight.medium,
    paddingVertical: space.xs,
    fontFamily: fontFamily('regular'),
    fontSize: fontSize.lead,
    color: colors.ink,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingVertical: space.sm, textAlignVertical: 'top' },
}));
