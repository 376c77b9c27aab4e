import { instantOfWallClock } from '@giftshop/contract/calendar/site-time';
import { formatMoney } from '@giftshop/contract/money/format';
import type { StaffOrder } from '@giftshop/contract/orders/schemas';
import { maxOrderNoteLength } from '@giftshop/contract/orders/status';
import { space } from '@giftshop/contract/tokens/scale';
import { Flex, Form, Input } from 'antd';
import { Actions, carrierFields, messageField } from '../../components/Actions';
import { requiredText } from '../../components/FormDialog';

const note = (hint: string) => messageField('note', hint, maxOrderNoteLength);

export function OrderActions({ order }: { order: StaffOrder }) {
  const owed = formatMoney(order.total - order.refunded, order);
  return (
    <Actions
      path={`/admin/orders/${order.id}/actions`}
      offered={order.actions}
      forms={{
        startProduction: {
          label: 'Start production',
          details: (
            <p>
              The shopper can then no longer change or cancel the order. Download the files after this step.
            </p>
          ),
        },
        ship: { label: 'Add tracking number', details: carrierFields },
        correctTracking: { label: 'Correct tracking number', details: carrierFields },
        track: {
          label: 'Record tracking event',
          details: (
            <>
              {note('Such as “Held at the depot”. Change the dates if the arrival has moved.')}
              <Flex gap={space.md}>
                <Form.Item
                  name="etaFrom"
                  label="Arrives from"
                  initialValue={order.etaFrom}
                  rules={requiredText}
                >
                  <Input type="date" />
                </Form.Item>
                <Form.Item name="etaTo" label="Arrives by" initialValue={order.etaTo} rules={requiredText}>
                  <Input type="date" />
                </Form.Item>
              </Flex>
            </>
          ),
          toCommand: ({ note, etaFrom, etaTo }) => ({
            note,
            estimate: etaFrom === order.etaFrom && etaTo === order.etaTo ? undefined : { etaFrom, etaTo },
          }),
        },
        deliver: {
          label: 'Mark as delivered',
          details: (
            <Form.Item
              name="at"
              label="Time of the delivery scan"
              extra={`${order.timeZone}. Empty means now.`}
            >
              <Input type="datetime-local" max="9999-12-31T23:59" />
            </Form.Item>
          ),
          toCommand: ({ at }) => ({ deliveredAt: at ? instantOfWallClock(at, order.timeZone) : undefined }),
        },
        refund: {
          label: 'Cancel and refund',
          danger: true,
          details: note(`Say why it cannot be made. ${owed} goes back to the original payment.`),
        },
      }}
    />
  );
}
