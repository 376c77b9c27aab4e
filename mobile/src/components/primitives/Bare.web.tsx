import type { CSSProperties, KeyboardEvent, MouseEvent } from 'react';
import { StyleSheet } from 'react-native';
import type { BareButtonProps, BareTextProps, BareViewProps } from './Bare';

// The browser's own elements. react-native-web runs a dozen hooks and sifts 200 props for each of its own,
// which a scrolling grid cannot afford.

/** On the web, `StyleSheet` is also the function that turns styles into classes. */
const resolve = StyleSheet as unknown as (styles: unknown[]) => [string, CSSProperties | null];

function dress(...sheets: unknown[]) {
  const [className, style] = resolve(sheets);
  return { className, style: style ?? undefined };
}

export function BareView({ style, testID, children }: BareViewProps) {
  return (
    <div data-testid={testID} {...dress(styles.box$raw, style)}>
      {children}
    </div>
  );
}

export function BareText({ style, numberOfLines, role, children, ...rest }: BareTextProps) {
  const Tag = role === 'heading' ? 'h1' : 'span';
  const cut =
    numberOfLines &&
    (numberOfLines > 1 ? [styles.lines, { WebkitLineClamp: numberOfLines }] : styles.oneLine);
  return (
    <Tag
      dir="auto"
      role={role}
      aria-label={rest['aria-label']}
      aria-live={rest['aria-live']}
      {...dress(styles.text$raw, cut, style)}
    >
      {children}
    </Tag>
  );
}

const arrowSteps: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

/** It does not choose, since choosing may close the sheet. */
function moveAmongRadios(event: KeyboardEvent<HTMLElement>) {
  const step = arrowSteps[event.key];
  const group = event.currentTarget.closest('[role=radiogroup]');
  if (!step || !group || event.altKey || event.metaKey) return;
  event.preventDefault();
  const radios = [...group.querySelectorAll<HTMLElement>('[role=radio]:enabled')];
  radios.at((radios.indexOf(event.currentTarget) + step) % radios.length)?.focus();
}

/** index.html dims it while it is pressed, and draws its focus ring. */
export function BareButton({ onPress, style, accessibilityHint: _phonesOnly, ...rest }: BareButtonProps) {
  function press(event: MouseEvent) {
    event.stopPropagation();
    onPress?.();
  }
  const cursor = !rest.disabled && styles.pointer;
  return (
    <button
      type="button"
      data-dims
      onClick={press}
      onKeyDown={rest.role === 'radio' ? moveAmongRadios : undefined}
      {...rest}
      {...dress(styles.box$raw, cursor, style)}
    />
  );
}

const reset = { position: 'relative', boxSizing: 'border-box', margin: 0, padding: 0, border: '0 solid' };

// `$raw` makes one class of a whole style, and any other style overrides it.
const css = {
  box$raw: {
    ...reset,
    display: 'flex',
    flexDirection: 'column',
    alignItems: 'stretch',
    alignContent: 'flex-start',
    flexShrink: 0,
    minWidth: 0,
    minHeight: 0,
    zIndex: 0,
    backgroundColor: 'transparent',
  },
  text$raw: {
    ...reset,
    fontWeight: 'normal',
    textAlign: 'start',
    whiteSpace: 'pre-wrap',
    wordWrap: 'break-word',
  },
  pointer: { cursor: 'pointer', touchAction: 'manipulation' },
  oneLine: { maxWidth: '100%', overflow: 'hidden', textOverflow: 'ellipsis', whiteSpace: 'nowrap' },
  lines: { display: '-webkit-box', maxWidth: '100%', overflow: 'clip', WebkitBoxOrient: 'vertical' },
};
const styles = StyleSheet.create(css as Record<keyof typeof css, object>);
