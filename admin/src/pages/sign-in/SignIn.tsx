import type { StaffSession, StaffSignIn } from '@giftshop/contract/staff/schemas';
import { consolePalette } from '@giftshop/contract/tokens/palette';
import { space } from '@giftshop/contract/tokens/scale';
import { useMutation } from '@tanstack/react-query';
import { Alert, Button, Card, Flex, Form, Input, Typography } from 'antd';
import { api } from '../../services/api';
import { useConsoleStore } from '../../services/console-store';

export function SignIn() {
  const signIn = useMutation({
    mutationFn: (credentials: StaffSignIn) => api.post<StaffSession>('/admin/session', credentials),
    onSuccess: ({ data }) => useConsoleStore.setState({ session: data }),
  });
  return (
    <Flex justify="center" align="center" style={{ minHeight: '100vh', background: consolePalette.sidebar }}>
      <Card style={{ width: 380 }}>
        <Typography.Title level={3}>Giftshop console</Typography.Title>
        <Typography.Paragraph type="secondary">
          The first password is printed when the shop first starts.
        </Typography.Paragraph>
        {signIn.error && (
          <Alert type="error" showIcon title={signIn.error.message} style={{ marginBottom: space.md }} />
        )}
        <Form<StaffSignIn> layout="vertical" requiredMark={false} onFinish={signIn.mutate}>
          <Form.Item name="username" label="Username" rules={[{ required: true }]}>
            <Input autoComplete="username" autoFocus />
          </Form.Item>
          <Form.Item name="password" label="Password" rules={[{ required: true }]}>
            <Input.Password autoComplete="current-password" />
          </Form.Item>
          <Button type="primary" htmlType="submit" block loading={signIn.isPending}>
            Sign in
          </Button>
        </Form>
      </Card>
    </Flex>
  );
}
