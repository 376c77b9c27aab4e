import { space } from '@giftshop/contract/tokens/scale';
import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { columnWidth, hairline, makeStyles } from '../../theme/theme';
import { FittedScroll } from '../primitives/FittedScroll';
import { Header, type HeaderProps } from './Header';
import { useBottomInset, useOnTab } from './insets';
import { OfflineBanner } from './OfflineBanner';

interface Props extends Omit<HeaderProps, 'tab'> {
  /** Replaces the standard header; null leaves it out. */
  header?: ReactNode;
  /** Stays under the header while the content scrolls. */
  toolbar?: ReactNode;
  /** The main action, pinned above the safe area and the keyboard. */
  footer?: ReactNode;
  /** Hides the footer for a while, and keeps its state. */
  footerAway?: boolean;
  /** False when the content is its own list; it then gets no padding either. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  scrollProps?: ScrollViewProps;
  /** For grids, which gain columns in a wide window. */
  wide?: boolean;
  children: ReactNode;
}

/** The frame of every screen. On a tab it has a large title, elsewhere a Back button. */
export function Screen({
  title,
  actions,
  header,
  toolbar,
  footer,
  footerAway,
  scroll = true,
  scrollRef,
  scrollProps,
  wide,
  children,
}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const onTab = useOnTab();
  const bottom = useBottomInset();
  const column = [styles.column, { maxWidth: wide ? columnWidth.wide : columnWidth.narrow }];
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <View style={[styles.top, header === null && styles.bare, { paddingTop: insets.top }]}>
        <View style={column}>
          {header === undefined ? <Header title={title} tab={onTab} actions={actions} /> : header}
          {toolbar}
        </View>
      </View>
      <OfflineBanner />
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          {...scrollProps}
          contentContainerStyle={[
            column,
            styles.content,
            { paddingBottom: space.lg + (footer ? 0 : bottom) },
            scrollProps?.contentContainerStyle,
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[column, styles.fill]}>{children}</View>
      )}
      {!!footer && (
        <View style={[styles.bottom, { paddingBottom: bottom }, footerAway && styles.away]}>
          <FittedScroll contentContainerStyle={[column, styles.footer]}>{footer}</FittedScroll>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  column: { width: '100%', alignSelf: 'center' },
  top: { borderBottomWidth: hairline, borderColor: colors.border, backgroundColor: colors.card },
  bare: { borderBottomWidth: 0, backgroundColor: colors.page },
  content: { flexGrow: 1, gap: space.md, padding: space.md },
  fill: { flex: 1 },
  // With large text or a keyboard, a footer that holds a notice would otherwise leave the content no room.
  bottom: {
    maxHeight: '55%',
    borderTopWidth: hairline,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  away: { display: 'none' },
  footer: { gap: space.xs, paddingHorizontal: space.md, paddingVertical: space.sm },
}));
