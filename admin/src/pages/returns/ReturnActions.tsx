import { maxReturnNoteLength } from '@giftshop/contract/returns/rules';
import type { ReturnCommand, StaffReturn } from '@giftshop/contract/returns/schemas';
import { space } from '@giftshop/contract/tokens/scale';
import { Button, Flex, Form, Input, Modal } from 'antd';
import { useState } from 'react';
import { api } from '../../services/api';
import { useChange } from '../../services/hooks';

type Action = ReturnCommand['action'];

const required = [{ required: true, whitespace: true }];

function Details({ action, amount }: { action: Action; amount: string }) {
  if (action === 'receive') return <p>The goods are back with us.</p>;
  if (action === 'refund') return <p>{amount} goes back to the original payment. This cannot be undone.</p>;
  if (action === 'shipExchange') {
    return (
      <>
        <Form.Item name="carrier" label="Carrier" rules={required}>
          <Input />
        </Form.Item>
        <Form.Item name="trackingNo" label="Tracking number" rules={required}>
          <Input />
        </Form.Item>
      </>
    );
  }
  return (
    <Form.Item
      name="reply"
      label="Message to the shopper"
      extra={action === 'approve' ? 'Say where and how to send the goods back.' : 'Say why.'}
      rules={[...required, { max: maxReturnNoteLength }]}
    >
      <Input.TextArea rows={4} />
    </Form.Item>
  );
}

/** The server says which actions there are. Each is confirmed before it is taken. */
export function ReturnActions({ request, amount }: { request: StaffReturn; amount: string }) {
  const [action, setAction] = useState<Action>();
  const decide = useChange(
    (details: object) => api.post(`/admin/returns/${request.id}/actions`, { ...details, action }),
    'Saved',
  );
  const close = () => setAction(undefined);
  const labels: Record<Action, string> = {
    approve: 'Approve',
    reject: 'Reject',
    receive: 'Mark as received',
    shipExchange: 'Ship replacement',
    refund: `Refund ${amount}`,
  };
  const [main] = request.actions.filter((offered) => offered !== 'reject');
  return (
    <Flex gap={space.xs} wrap>
      {request.actions.map((offered) => (
        <Button
          key={offered}
          type={offered === main ? 'primary' : 'default'}
          danger={offered === 'reject'}
          onClick={() => setAction(offered)}
        >
          {labels[offered]}
        </Button>
      ))}
      {action && (
        <Modal
          open
          title={labels[action]}
          okText="Confirm"
          okButtonProps={{ htmlType: 'submit', form: 'decision' }}
          confirmLoading={decide.isPending}
          onCancel={close}
        >
          <Form
            name="decision"
            layout="vertical"
            onFinish={(details: object) => decide.mutate(details, { onSuccess: close })}
          >
            <Details action={action} amount={amount} />
          </Form>
        </Modal>
      )}
    </Flex>
  );
}
