import { space } from '@giftshop/contract/tokens/scale';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { useOverlays } from '../../store/overlays';
import { makeStyles } from '../../theme/theme';
import { Button } from './Button';
import { FittedScroll } from './FittedScroll';
import { Text } from './Text';

/** Shows the question that `confirm()` asked. */
export function ConfirmDialog() {
  const { t } = useTranslation();
  const styles = useStyles();
  const question = useOverlays((state) => state.question);
  if (!question) return null;
  const decline = () => question.answer(false);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={question.title}
      onRequestClose={decline}
    >
      <View style={styles.scrim}>
        <View style={styles.dialog} onAccessibilityEscape={decline}>
          <FittedScroll contentContainerStyle={styles.words}>
            <Text role="heading" variant="section" center>
              {question.title}
            </Text>
            {!!question.message && (
              <Text color="muted" center>
                {question.message}
              </Text>
            )}
          </FittedScroll>
          <View style={styles.buttons}>
            <Button
              label={question.confirmLabel}
              variant={question.destructive ? 'danger' : 'primary'}
              onPress={() => question.answer(true)}
            />
            <Button
              label={question.cancelLabel ?? t('common.cancel')}
              variant="secondary"
              onPress={decline}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '90%',
    gap: space.xs,
    padding: space.lg,
    borderRadius: space.lg,
    backgroundColor: colors.card,
  },
  words: { gap: space.xs },
  buttons: { gap: space.xs, marginTop: space.sm },
}));
