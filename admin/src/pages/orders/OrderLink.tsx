import { Button } from 'antd';
import { useState } from 'react';
import { OrderDrawer } from './OrderDrawer';

/** Opens an order over whatever refers to it, so that a half-written reply stays. */
export function OrderLink({ id, label }: { id: string; label: string }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button type="link" size="small" style={{ padding: 0 }} onClick={() => setOpen(true)}>
        {label}
      </Button>
      <OrderDrawer orderId={open ? id : null} onClose={() => setOpen(false)} />
    </>
  );
}
