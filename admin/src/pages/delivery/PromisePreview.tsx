import { formatDateWindow } from '@giftshop/contract/calendar/format';
import { deliveryOptions } from '@giftshop/contract/delivery/calculator';
import type { DeliveryTerms, Site } from '@giftshop/contract/sites/schemas';
import { Alert } from 'antd';
import type { ZodSafeParseResult } from 'zod';
import { shopNow } from '../../services/api';
import { formatDay } from '../../services/site';

const exampleProductionDays = 3;

const labels: Record<string, string> = {
  name: 'Name',
  fee: 'Fee',
  freeAbove: 'Free from',
  minDays: 'Minimum days',
  maxDays: 'Maximum days',
  countries: 'Countries',
  closedDates: 'Closed dates',
  extraProductionDays: 'Extra production days',
  christmasDeadlineDay: 'Christmas deadline',
};

/** What the unsaved terms would promise, or why they cannot be saved. */
export function PromisePreview({ site, draft }: { site: Site; draft: ZodSafeParseResult<DeliveryTerms> }) {
  if (!draft.success) {
    const causes = draft.error.issues.map(({ path, message }, index) => (
      <div key={index}>
        {path.map((step) => labels[String(step)]).findLast(Boolean) ?? 'Shipping methods'}: {message}
      </div>
    ));
    return <Alert type="error" showIcon title="These terms cannot be saved" description={causes} />;
  }
  const promises = deliveryOptions({ ...site, ...draft.data }, exampleProductionDays, shopNow()).map(
    (option) => (
      <div key={option.id}>
        {option.name}: arrives {formatDateWindow(option.etaFrom, option.etaTo, 'en-GB')}. Last order for
        Christmas: {formatDay(option.christmasOrderBy)}.
      </div>
    ),
  );
  return (
    <Alert
      type="info"
      showIcon
      title={`A gift that takes ${exampleProductionDays} days to make, ordered now`}
      description={promises}
    />
  );
}
