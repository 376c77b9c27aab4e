import { radius, space } from '@giftshop/contract/tokens/scale';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEntrance } from '../../theme/motion';
import { columnWidth, hairline, makeStyles } from '../../theme/theme';
import { FittedScroll } from './FittedScroll';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Pinned under the content, in a row. */
  footer?: ReactNode;
  /** False for content that handles its own gestures. */
  scroll?: boolean;
  children: ReactNode;
}

/** The width that a sheet leaves for its content. */
export const widthInSheet = (windowWidth: number) => Math.min(windowWidth, columnWidth.narrow) - 2 * space.md;

/** A bottom sheet. Its content is mounted only while it is open. */
export function Sheet({ visible, ...panel }: Props) {
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={panel.title}
      onRequestClose={panel.onClose}
    >
      <Panel {...panel} />
    </Modal>
  );
}

function Panel({ title, onClose, footer, scroll = true, children }: Omit<Props, 'visible'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const entrance = useEntrance(320);
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top + space.xl }]}>
      <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[styles.panel, { paddingBottom: insets.bottom }, entrance]}
      >
        <View style={styles.grabber} />
        <View style={styles.header}>
          <Text role="heading" variant="section" maxFontSizeMultiplier={1.4} style={styles.title}>
            {title}
          </Text>
          <IconButton icon={X} variant="inset" label={t('common.close')} onPress={onClose} />
        </View>
        {scroll ? (
          <FittedScroll contentContainerStyle={styles.content}>{children}</FittedScroll>
        ) : (
          <View style={[styles.content, styles.shrinking]}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: columnWidth.narrow,
    borderTopLeftRadius: space.lg,
    borderTopRightRadius: space.lg,
    backgroundColor: colors.card,
  },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.md, paddingRight: space.sm },
  title: { flex: 1 },
  content: { gap: space.md, padding: space.md, paddingTop: space.xs },
  shrinking: { flexShrink: 1 },
  footer: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: hairline,
    borderColor: colors.border,
  },
}));
