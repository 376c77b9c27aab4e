import type { OrderLine, OrderSummary } from '@giftshop/contract/orders/schemas';
import {
  maxReturnNoteLength,
  refundFor,
  returnKinds,
  returnReasons,
  type ReturnKind,
} from '@giftshop/contract/returns/rules';
import { newReturnSchema } from '@giftshop/contract/returns/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Gradually } from '../../components/layout/Gradually';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/primitives/Button';
import { Card } from '../../components/primitives/Card';
import { Chip, ChipGroup } from '../../components/primitives/Chip';
import { Notice } from '../../components/primitives/Notice';
import { Text } from '../../components/primitives/Text';
import { FieldError, TextField } from '../../components/primitives/TextField';
import { errorText } from '../../hooks/errors';
import { useFormat } from '../../hooks/format';
import { useOnline } from '../../hooks/network';
import { useRequestReturn } from '../../hooks/returns';
import { goBack } from '../../navigation/root';
import { useDraft } from '../../store/drafts';
import { toast } from '../../store/overlays';
import { LineChoice } from './LineChoice';
import { StyleChoice } from './StyleChoice';

interface Draft {
  lineIds: string[];
  kind: ReturnKind;
  exchangeVariantId: string | null;
  reason: string;
  note: string;
}

const fields = ['lineIds', 'exchangeVariantId', 'reason', 'note'] as const;

/** `lines` are those that can still go back. */
export function ReturnForm({ order, lines }: { order: OrderSummary; lines: OrderLine[] }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const online = useOnline();
  const request = useRequestReturn();
  const [tried, setTried] = useState(false);
  const { draft, edit, discard } = useDraft<Draft>(`return ${order.id}`, {
    lineIds: lines.length === 1 ? lines.map(({ id }) => id) : [],
    kind: 'return',
    exchangeVariantId: null,
    reason: '',
    note: '',
  });

  const picked = lines.filter(({ id }) => draft.lineIds.includes(id));
  const lineIds = picked.map(({ id }) => id);
  const [first] = picked;
  const exchange = draft.kind === 'exchange';
  const mixed = picked.some(({ productId }) => productId !== first?.productId);
  const checked = newReturnSchema.safeParse({ ...draft, orderId: order.id, lineIds });
  const problemWith = (field: (typeof fields)[number]) => {
    if (!tried || !checked.error?.issues.some(({ path }) => path[0] === field)) return undefined;
    if (field === 'exchangeVariantId' && mixed) return t('returns.oneProduct');
    return t(`returns.problems.${field}`, { max: maxReturnNoteLength });
  };
  // The first problem is repeated by the button, since its field may be off the screen.
  const failure = fields.map(problemWith).find(Boolean) ?? (request.error && errorText(request.error));
  const errorUnder = (field: (typeof fields)[number]) => {
    const message = problemWith(field);
    return message && <FieldError message={message} />;
  };

  const toggle = (id: string) =>
    edit({
      lineIds: lineIds.includes(id) ? lineIds.filter((other) => other !== id) : [...lineIds, id],
      exchangeVariantId: null,
    });

  function submit() {
    setTried(true);
    if (!checked.data) return;
    request.mutate(checked.data, {
      onSuccess() {
        toast(t('returns.sent'));
        goBack();
        discard();
      },
    });
  }

  const refundHint = first
    ? t('returns.refundHint', { amount: money(refundFor(picked), order.currency) })
    : t('returns.refundHintNoLines');

  return (
    <Screen
      title={t('returns.title')}
      footer={
        <>
          {online ? (
            failure && <Notice tone="danger" message={failure} />
          ) : (
            <Notice tone="warning" message={t('common.connectToContinue')} />
          )}
          <Button
            label={t('returns.submit')}
            size="large"
            busy={request.isPending}
            disabled={!online}
            onPress={submit}
          />
        </>
      }
    >
      <Card title={t('returns.whichItems')}>
        <Gradually atOnce={4}>
          {lines.map((line) => (
            <LineChoice
              key={line.id}
              line={line}
              locale={order.locale}
              selected={lineIds.includes(line.id)}
              onToggle={() => toggle(line.id)}
            />
          ))}
        </Gradually>
        {errorUnder('lineIds')}
      </Card>
      <Card title={t('returns.whatNext')}>
        <ChipGroup radioLabel={t('returns.whatNext')}>
          {returnKinds.map((kind) => (
            <Chip
              key={kind}
              role="radio"
              label={t(`returns.kinds.${kind}`)}
              selected={kind === draft.kind}
              onPress={() => edit({ kind })}
            />
          ))}
        </ChipGroup>
        <Text color="muted">{exchange ? t('returns.exchangeHint') : refundHint}</Text>
        {exchange && mixed && <Notice tone="warning" message={t('returns.oneProduct')} />}
        {exchange && first && !mixed && (
          <>
            <StyleChoice
              line={first}
              chosen={draft.exchangeVariantId}
              onChoose={(exchangeVariantId) => edit({ exchangeVariantId })}
            />
            {errorUnder('exchangeVariantId')}
          </>
        )}
      </Card>
      <Card title={t('returns.reason')}>
        <ChipGroup radioLabel={t('returns.reason')}>
          {returnReasons.map((reason) => (
            <Chip
              key={reason}
              role="radio"
              label={t(`returns.reasons.${reason}`)}
              selected={reason === draft.reason}
              onPress={() => edit({ reason })}
            />
          ))}
        </ChipGroup>
        {errorUnder('reason')}
        <TextField
          multiline
          label={t('returns.note')}
          aside={t('common.optional')}
          value={draft.note}
          error={problemWith('note')}
          onChangeText={(note) => edit({ note })}
        />
      </Card>
    </Screen>
  );
}
