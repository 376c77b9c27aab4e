import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Package from 'lucide-react-native/icons/package';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/primitives/Button';
import { Notice } from '../../components/primitives/Notice';
import { QueryState } from '../../components/primitives/QueryState';
import { Row, RowGroup } from '../../components/primitives/Rows';
import { errorText } from '../../hooks/errors';
import { useSignIn, useSignInMethod } from '../../hooks/signIn';
import { addToWishlist } from '../../hooks/wishlist';
import { goBack } from '../../navigation/root';
import type { ScreenProps } from '../../navigation/routes';
import { useSignedIn } from '../../store/session';
import { EmailSignIn } from './EmailSignIn';
import { SignInFrame } from './SignInFrame';

function OneButtonSignIn({ lead, onSignedIn }: { lead: string; onSignedIn: () => void }) {
  const { t } = useTranslation();
  const { submit, busy, error } = useSignIn(onSignedIn);
  return (
    <SignInFrame
      title={t('account.welcome')}
      lead={lead}
      footer={
        <>
          {error && <Notice tone="danger" message={errorText(error)} />}
          <Button label={t('account.signIn')} size="large" busy={busy} onPress={() => submit({})} />
        </>
      }
    >
      <RowGroup footnote={t('account.demoNote')}>
        <Row icon={Package} label={t('account.benefits.orders')} />
        <Row icon={Heart} label={t('account.benefits.wishlist')} />
        <Row icon={MessageCircle} label={t('account.benefits.support')} />
      </RowGroup>
    </SignInFrame>
  );
}

export function SignIn({ navigation, route }: ScreenProps<'SignIn'>) {
  const { next, saveProductId, saveVariantId, expired } = route.params ?? {};
  const { t } = useTranslation();
  const method = useSignInMethod();
  // A link or the browser's history can lead here after signing in.
  const [cameSignedIn] = useState(useSignedIn());
  useEffect(() => {
    if (cameSignedIn) goBack();
  }, [cameSignedIn]);

  function onSignedIn() {
    if (saveProductId) void addToWishlist(saveProductId, saveVariantId);
    if (next) navigation.replace(next);
    else goBack();
  }

  if (!method.data) {
    return (
      <Screen>
        <QueryState query={method}>{() => null}</QueryState>
      </Screen>
    );
  }
  const reason = expired ? 'expired' : saveProductId ? 'wishlist' : next === 'Checkout' ? 'checkout' : 'any';
  const Form = method.data.kind === 'emailCode' ? EmailSignIn : OneButtonSignIn;
  return <Form lead={t(`account.reasons.${reason}`)} onSignedIn={onSignedIn} />;
}
