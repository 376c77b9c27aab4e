import { maxMessageLength } from '@giftshop/contract/support/limits';
import type { SupportMessage, SupportThread } from '@giftshop/contract/support/schemas';
import { space } from '@giftshop/contract/tokens/scale';
import { Button, Card, Flex, Form, Input, theme, Typography } from 'antd';
import { useEffect } from 'react';
import { Loaded } from '../../components/Loaded';
import { PersonalizationValues } from '../../components/PersonalizationValues';
import { ShopperPhoto } from '../../components/ShopperPhoto';
import { api } from '../../services/api';
import { useChange, useRead } from '../../services/hooks';
import { formatSiteTime, useSite } from '../../services/site';
import { useUnsavedChanges } from '../../services/unsaved';
import { OrderLink } from '../orders/OrderLink';
import { ThreadStatusLabel, topics } from './labels';

function Message({ message: { fromStaff, body, photoKey, at } }: { message: SupportMessage }) {
  const { token } = theme.useToken();
  const side = fromStaff
    ? { marginLeft: space.xl, background: token.colorFillQuaternary }
    : { marginRight: space.xl };
  return (
    <Card size="small" style={side}>
      <Typography.Text type="secondary">{`${fromStaff ? 'Staff' : 'Shopper'}, ${formatSiteTime(at, useSite())}`}</Typography.Text>
      <Typography.Paragraph style={{ whiteSpace: 'pre-wrap', margin: 0 }}>{body}</Typography.Paragraph>
      {photoKey && <ShopperPhoto photoKey={photoKey} />}
    </Card>
  );
}

function Reply({ path, closed }: { path: string; closed: boolean }) {
  const [form] = Form.useForm<{ body: string }>();
  const setUnsaved = useUnsavedChanges();
  const typed = Form.useWatch('body', form);
  useEffect(() => setUnsaved(!!typed?.trim()));
  const reply = useChange((message: object) => api.post(`${path}/messages`, message), 'Reply sent');
  const close = useChange(() => api.post(`${path}/close`), 'Thread closed');
  return (
    <Form
      form={form}
      name="reply"
      layout="vertical"
      requiredMark={false}
      onFinish={(message) => reply.mutate(message, { onSuccess: () => form.resetFields() })}
    >
      <Form.Item
        name="body"
        label="Reply"
        rules={[{ required: true, whitespace: true }, { max: maxMessageLength }]}
      >
        <Input.TextArea rows={4} />
      </Form.Item>
      <Flex gap={space.xs}>
        <Button type="primary" htmlType="submit" loading={reply.isPending}>
          Send reply
        </Button>
        {!closed && (
          <Button loading={close.isPending} onClick={() => close.mutate()}>
            Close thread
          </Button>
        )}
      </Flex>
    </Form>
  );
}

export function ThreadDetail({ id }: { id: string }) {
  const path = `/admin/support/threads/${encodeURIComponent(id)}`;
  return (
    <Loaded query={useRead<SupportThread>(path)}>
      {({ topic, status, email, orderId, orderNumber, design, messages }) => (
        <Flex vertical gap={space.sm}>
          <Flex gap={space.xs} align="center" wrap>
            <strong>{topics[topic]}</strong>
            <ThreadStatusLabel status={status} />
            {orderId && <OrderLink id={orderId} label={`Order ${orderNumber}`} />}
          </Flex>
          <Typography.Text type="secondary">{email}</Typography.Text>
          {design && (
            <Card size="small">
              <Flex gap={space.sm} align="start">
                {design.imageUrl && <img src={design.imageUrl} alt="The catalogue’s example" width={96} />}
                <Flex vertical gap={space.xs}>
                  <strong>{`${design.title}, ${design.styleName}`}</strong>
                  <PersonalizationValues line={design} />
                </Flex>
              </Flex>
            </Card>
          )}
          {messages.map((message) => (
            <Message key={message.id} message={message} />
          ))}
          <Reply path={path} closed={status === 'closed'} />
        </Flex>
      )}
    </Loaded>
  );
}
