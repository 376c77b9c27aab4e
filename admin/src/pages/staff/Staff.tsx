import type { StaffAccount, StaffSignIn } from '@giftshop/contract/staff/schemas';
import { space } from '@giftshop/contract/tokens/scale';
import { App, Button, Card, Flex, Form, Input, Popconfirm, Table, Typography } from 'antd';
import { useState } from 'react';
import { FormDialog, requiredText } from '../../components/FormDialog';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { api } from '../../services/api';
import { useChange, useRead } from '../../services/hooks';
import { formatDay } from '../../services/site';

const pathOf = (username: string) => `/admin/staff/${encodeURIComponent(username)}`;

export default function Staff() {
  const { modal } = App.useApp();
  const [adding, setAdding] = useState(false);
  // The dialog belongs to the app, so it stays up when someone who reset their own password is signed out.
  const showPassword = ({ data }: { data: StaffSignIn }) =>
    void modal.success({
      title: `The password of ${data.username}, shown only now`,
      content: (
        <Typography.Text code copyable>
          {data.password}
        </Typography.Text>
      ),
    });
  const reset = useChange((username: string) =>
    api.post<StaffSignIn>(`${pathOf(username)}/reset`).then(showPassword),
  );
  const remove = useChange((username: string) => api.delete(pathOf(username)), 'Removed');

  const actions = (username: string) => (
    <Flex gap={space.xs} justify="end">
      <Popconfirm title="This signs the account out everywhere." onConfirm={() => reset.mutate(username)}>
        <Button size="small">New password</Button>
      </Popconfirm>
      <Popconfirm title={`Remove ${username}?`} onConfirm={() => remove.mutate(username)}>
        <Button size="small" danger>
          Remove
        </Button>
      </Popconfirm>
    </Flex>
  );

  return (
    <Page
      title="Staff"
      hint="Every account can do everything, and every change is recorded under its name."
      actions={
        <Button type="primary" onClick={() => setAdding(true)}>
          New account
        </Button>
      }
    >
      <Card>
        <Loaded query={useRead<{ items: StaffAccount[] }>('/admin/staff')}>
          {({ items }) => (
            <Table
              rowKey="username"
              pagination={false}
              dataSource={items}
              columns={[
                { title: 'Username', dataIndex: 'username' },
                { title: 'Since', render: (_, { createdAt }) => formatDay(createdAt.slice(0, 10)) },
                { dataIndex: 'username', render: actions },
              ]}
            />
          )}
        </Loaded>
      </Card>
      {adding && (
        <FormDialog
          title="New account"
          save={(values) => api.post<StaffSignIn>('/admin/staff', values).then(showPassword)}
          onClose={() => setAdding(false)}
        >
          <Form.Item name="username" label="Username" rules={requiredText}>
            <Input autoComplete="off" />
          </Form.Item>
        </FormDialog>
      )}
    </Page>
  );
}
