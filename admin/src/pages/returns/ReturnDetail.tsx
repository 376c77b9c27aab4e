import { formatMoney } from '@giftshop/contract/money/format';
import { addressLines } from '@giftshop/contract/orders/address';
import type { StaffReturn } from '@giftshop/contract/returns/schemas';
import { space } from '@giftshop/contract/tokens/scale';
import { Card, Flex } from 'antd';
import { Facts } from '../../components/Facts';
import { Loaded } from '../../components/Loaded';
import { PersonalizationValues } from '../../components/PersonalizationValues';
import { useRead } from '../../services/hooks';
import { formatSiteTime, useSite } from '../../services/site';
import { OrderLink } from '../orders/OrderLink';
import { WorkshopFiles } from '../personalization/WorkshopFiles';
import { reasonOf, ReturnStatusLabel, wishOf } from './labels';
import { ReturnActions } from './ReturnActions';

function Request({ request }: { request: StaffReturn }) {
  const site = useSite();
  const { address, orderNumber, trackingNo, replacements, actions } = request;
  const amount = formatMoney(request.amount, { ...site, currency: request.currency });
  const facts = {
    Status: <ReturnStatusLabel status={request.status} />,
    Order: <OrderLink id={request.orderId} label={orderNumber} />,
    Shopper: request.email ?? 'Deleted account',
    Asked: formatSiteTime(request.createdAt, site),
    Wants: wishOf(request),
    Paid: amount,
    Reason: reasonOf(request),
    Note: request.note,
    'Our reply': request.reply,
    'Send to':
      request.kind === 'exchange' && address && [...addressLines(address), address.country].join('\n'),
    Tracking: trackingNo && `${request.carrier} ${trackingNo}`,
  };
  return (
    <Flex vertical gap={space.md}>
      <Facts facts={facts} />
      <ReturnActions request={request} amount={amount} />
      {request.lines.map((line, index) => {
        const toMake =
          actions.includes('shipExchange') && replacements.find(({ orderLineId }) => orderLineId === line.id);
        return (
          <Card key={line.id} size="small">
            <Flex vertical gap={space.xs}>
              <strong>{`${line.quantity} × ${line.title}, ${line.styleName}`}</strong>
              <PersonalizationValues line={line} />
              {toMake && <strong>Make again in {request.exchangeStyleName}</strong>}
              {toMake && <WorkshopFiles lineId={toMake.id} name={`${orderNumber}-exchange-${index + 1}`} />}
            </Flex>
          </Card>
        );
      })}
    </Flex>
  );
}

export function ReturnDetail({ id }: { id: string }) {
  return (
    <Loaded query={useRead<StaffReturn>(`/admin/returns/${encodeURIComponent(id)}`)}>
      {(request) => <Request request={request} />}
    </Loaded>
  );
}
