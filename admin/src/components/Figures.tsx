import { space } from '@giftshop/contract/tokens/scale';
import { Card, Flex, Statistic, Typography } from 'antd';

export function Figures({
  figures,
}: {
  figures: { title: string; value: number | string; note?: string }[];
}) {
  return (
    <Flex gap={space.md} wrap>
      {figures.map(({ title, value, note }) => (
        <Card key={title} style={{ flex: '1 1 180px' }}>
          <Statistic title={title} value={value} />
          <Typography.Text type="secondary">{note}</Typography.Text>
        </Card>
      ))}
    </Flex>
  );
}
