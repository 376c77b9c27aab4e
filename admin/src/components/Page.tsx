import { space } from '@giftshop/contract/tokens/scale';
import { Flex, Typography } from 'antd';
import type { ReactNode } from 'react';

interface Props {
  title: string;
  hint?: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, hint, actions, children }: Props) {
  return (
    <Flex vertical gap={space.md}>
      <Flex justify="space-between" align="center" gap={space.md} wrap>
        <div>
          <Typography.Title level={3} style={{ margin: 0 }}>
            {title}
          </Typography.Title>
          {hint && <Typography.Text type="secondary">{hint}</Typography.Text>}
        </div>
        <Flex gap={space.xs}>{actions}</Flex>
      </Flex>
      {children}
    </Flex>
  );
}
