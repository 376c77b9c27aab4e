import { formatMoney } from '@giftshop/contract/money/format';
import type { PromotionPreview } from '@giftshop/contract/promotions/schemas';
import { space } from '@giftshop/contract/tokens/scale';
import { Alert, Flex, Table } from 'antd';
import { useSite } from '../../services/site';
import { formatPeriod } from './wording';

const productsText = (count: number) =>
  `${count.toLocaleString('en')} ${count === 1 ? 'product' : 'products'}`;

export function PriceCheck({ preview, percentOff }: { preview: PromotionPreview; percentOff: number }) {
  const site = useSite();
  const money = (amount: number) => formatMoney(amount, site);
  const overlaps = preview.overlaps.map((other) => (
    <div key={other.id}>
      {other.name} ({other.percentOff}%, {formatPeriod(other, site)}) shares{' '}
      {productsText(other.sharedProducts)}.{other.percentOff > percentOff && ' It wins where both apply.'}
    </div>
  ));
  return (
    <Flex vertical gap={space.sm}>
      <Alert
        type="success"
        showIcon
        title={`${percentOff}% off ${productsText(preview.productCount)}`}
        description={formatPeriod(preview, site)}
      />
      {overlaps.length > 0 && (
        <Alert type="warning" showIcon title="Other promotions overlap" description={overlaps} />
      )}
      {preview.understatedProducts > 0 && (
        <Alert
          type="warning"
          showIcon
          title={`${productsText(preview.understatedProducts)} will show less than ${percentOff}% off`}
          description="They cost less in the 30 days before the start, and on this site a reduction is shown against that lowest price. The price to pay is not affected."
        />
      )}
      <Table
        rowKey="variantId"
        size="small"
        pagination={false}
        dataSource={preview.examples}
        columns={[
          { title: 'Prices at the start', render: (_, { title, styleName }) => `${title}, ${styleName}` },
          { title: 'List', align: 'right', dataIndex: 'price', render: money },
          { title: 'To pay', align: 'right', dataIndex: 'salePrice', render: money },
          {
            title: 'Shown as',
            align: 'right',
            width: 130,
            render: (_, { wasPrice, shownPercent }) =>
              wasPrice === null ? (
                'No reduction'
              ) : (
                <>
                  <s>{money(wasPrice)}</s> −{shownPercent}%
                </>
              ),
          },
        ]}
      />
    </Flex>
  );
}
