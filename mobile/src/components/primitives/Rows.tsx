import { controlHeight, radius, space } from '@giftshop/contract/tokens/scale';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useCramped } from '../../theme/textRoom';
import { makeStyles } from '../../theme/theme';
import { Card, Divider } from './Card';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface GroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

export function RowGroup({ title, footnote, children }: GroupProps) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {!!title && (
        <Text role="heading" weight="medium" color="mutedOnGrey" style={styles.note}>
          {title}
        </Text>
      )}
      <Card style={styles.rows}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {!!footnote && (
        <Text variant="caption" color="mutedOnGrey" style={styles.note}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

interface LabelProps {
  label: string;
  hint?: string;
  /** What keeps the row's setting from working. */
  warning?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  danger?: boolean;
}

function RowLabel({ label, value, hint, warning, icon, leading, danger }: LabelProps & { value?: string }) {
  const styles = useStyles();
  const cramped = useCramped();
  const color = danger ? 'danger' : 'ink';
  return (
    <>
      {!cramped && leading}
      {!cramped && icon && <Icon icon={icon} color={color} />}
      <View style={styles.labels}>
        <Text variant="lead" weight="medium" color={color} maxFontSizeMultiplier={1.8}>
          {label}
        </Text>
        {cramped && !!value && <Text color="muted">{value}</Text>}
        {!!hint && (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        )}
        {!!warning && (
          <Text variant="caption" weight="medium" color="warning">
            {warning}
          </Text>
        )}
      </View>
      {!cramped && !!value && (
        <Text color="muted" style={styles.value}>
          {value}
        </Text>
      )}
    </>
  );
}

interface RowProps extends LabelProps {
  value?: string;
  /** Makes the row one of several choices, with a tick in place of the chevron. */
  selected?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function Row({ value, selected, disabled, onPress, ...label }: RowProps) {
  const styles = useStyles();
  const isChoice = selected !== undefined;
  const content = (
    <>
      <RowLabel {...label} value={value} />
      {selected && <Icon icon={Check} size={20} active />}
      {onPress && !isChoice && !label.danger && <Icon icon={ChevronRight} size={18} color="muted" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tappable
      label={[label.label, value, label.hint].filter(Boolean).join(', ')}
      role={isChoice ? 'radio' : 'button'}
      selected={selected}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Tappable>
  );
}

interface SwitchProps extends LabelProps {
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so it is one large target and one stop for a screen reader. */
export function SwitchRow({ value, disabled, onChange, ...label }: SwitchProps) {
  const styles = useStyles();
  return (
    <Tappable
      role="switch"
      label={label.label}
      accessibilityHint={label.warning ?? label.hint}
      selected={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowLabel {...label} />
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  group: { gap: space.xs },
  note: { paddingHorizontal: space.xxs },
  rows: { gap: 0, paddingVertical: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: controlHeight.large,
    paddingVertical: space.sm,
  },
  labels: { flex: 1, gap: 2 },
  value: { maxWidth: '45%', textAlign: 'right' },
  track: {
    width: 48,
    padding: 5,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.muted,
    backgroundColor: colors.inset,
  },
  trackOn: { alignItems: 'flex-end', padding: 2, borderColor: colors.action, backgroundColor: colors.action },
  thumb: { width: 18, height: 18, borderRadius: radius.pill, backgroundColor: colors.muted },
  thumbOn: { width: 24, height: 24, backgroundColor: colors.onAction },
}));
