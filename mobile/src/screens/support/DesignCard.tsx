import type { AttachedDesign } from '@giftshop/contract/support/schemas';
import { GiftLine } from '../../components/cart/GiftLine';
import { Card } from '../../components/primitives/Card';

/** The gift that a thread is about, as the shopper had filled it in. */
export const DesignCard = ({ design }: { design: AttachedDesign }) => (
  <Card>
    <GiftLine line={design} />
  </Card>
);
