import { maxReturnNoteLength } from '@giftshop/contract/returns/rules';
import type { StaffReturn } from '@giftshop/contract/returns/schemas';
import { Actions, carrierFields, messageField } from '../../components/Actions';

const reply = (hint: string) => messageField('reply', hint, maxReturnNoteLength);

export function ReturnActions({ request, amount }: { request: StaffReturn; amount: string }) {
  return (
    <Actions
      path={`/admin/returns/${request.id}/actions`}
      offered={request.actions}
      forms={{
        approve: { label: 'Approve', details: reply('Say where and how to send the goods back.') },
        reject: { label: 'Reject', danger: true, details: reply('Say why.') },
        receive: { label: 'Mark as received', details: <p>The goods are back with us.</p> },
        shipExchange: { label: 'Ship replacement', details: carrierFields },
        refund: {
          label: `Refund ${amount}`,
          details: <p>{amount} goes back to the original payment. This cannot be undone.</p>,
        },
      }}
    />
  );
}
