import { codeLength, codeLifeMinutes, codeSchema, emailSchema } from '@giftshop/contract/account/sign-in';
import { useForm } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/primitives/Button';
import { TextField } from '../../components/primitives/TextField';
import { errorText, toastError } from '../../hooks/errors';
import { useSendCode, useSignIn } from '../../hooks/signIn';
import { toast } from '../../store/overlays';
import { SignInFrame } from './SignInFrame';

interface SentCode {
  email: string;
  challenge: string;
}

function AddressStep({
  lead,
  email,
  onSent,
}: {
  lead: string;
  email: string;
  onSent: (sent: SentCode) => void;
}) {
  const { t } = useTranslation();
  const sendCode = useSendCode();
  const form = useForm({
    defaultValues: { email },
    onSubmit({ value }) {
      const address = emailSchema.parse(value.email);
      sendCode.mutate(address, { onSuccess: ({ challenge }) => onSent({ email: address, challenge }) });
    },
  });
  const refusal = sendCode.error ? errorText(sendCode.error) : undefined;
  const submit = () => void (sendCode.isPending || form.handleSubmit());
  return (
    <SignInFrame
      title={t('account.welcome')}
      lead={lead}
      footer={
        <Button label={t('account.sendCode')} size="large" busy={sendCode.isPending} onPress={submit} />
      }
    >
      <form.Field name="email" validators={{ onSubmit: emailSchema }}>
        {({ state, handleChange }) => (
          <TextField
            label={t('account.email')}
            hint={t('account.emailHint')}
            error={state.meta.isValid ? refusal : t('account.badEmail')}
            value={state.value}
            onChangeText={handleChange}
            onSubmitEditing={submit}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
          />
        )}
      </form.Field>
    </SignInFrame>
  );
}

interface CodeStepProps {
  sent: SentCode;
  onResent: (sent: SentCode) => void;
  onOtherAddress: () => void;
  onSignedIn: () => void;
}

function CodeStep({ sent, onResent, onOtherAddress, onSignedIn }: CodeStepProps) {
  const { t } = useTranslation();
  const signIn = useSignIn(onSignedIn);
  const sendCode = useSendCode();
  const form = useForm({
    defaultValues: { code: '' },
    onSubmit: ({ value }) => signIn.submit({ ...sent, ...value }),
  });
  const refusal = signIn.error ? errorText(signIn.error) : undefined;
  const submit = () => void (signIn.busy || form.handleSubmit());
  const resend = () =>
    sendCode.mutate(sent.email, {
      onSuccess({ challenge }) {
        toast(t('account.codeResent'));
        onResent({ ...sent, challenge });
      },
      onError: toastError,
    });
  return (
    <SignInFrame
      title={t('account.checkInbox')}
      lead={t('account.codeSent', { email: sent.email, minutes: codeLifeMinutes })}
      footer={<Button label={t('account.signIn')} size="large" busy={signIn.busy} onPress={submit} />}
    >
      <form.Field name="code" validators={{ onSubmit: codeSchema }}>
        {({ state, handleChange }) => (
          <TextField
            label={t('account.code')}
            error={state.meta.isValid ? refusal : t('account.badCode', { digits: codeLength })}
            value={state.value}
            onChangeText={handleChange}
            onSubmitEditing={submit}
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
          />
        )}
      </form.Field>
      <Button
        label={t('account.resendCode')}
        variant="secondary"
        busy={sendCode.isPending}
        onPress={resend}
      />
      <Button label={t('account.otherAddress')} variant="quiet" onPress={onOtherAddress} />
    </SignInFrame>
  );
}

export function EmailSignIn({ lead, onSignedIn }: { lead: string; onSignedIn: () => void }) {
  const [{ email, challenge }, setProgress] = useState<{ email: string; challenge?: string }>({ email: '' });
  if (!challenge) return <AddressStep lead={lead} email={email} onSent={setProgress} />;
  return (
    <CodeStep
      key={challenge}
      sent={{ email, challenge }}
      onResent={setProgress}
      onOtherAddress={() => setProgress({ email })}
      onSignedIn={onSignedIn}
    />
  );
}
