import type { Box } from '@giftshop/contract/personalization/engine/shapes';
import { canvasSize } from '@giftshop/contract/personalization/limits';
import { closeUpOf, onCanvas, wholeCanvas } from '@giftshop/contract/personalization/views';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../components/primitives/Sheet';
import { useForm } from '../form/context';
import { LivePreview } from '../preview/LivePreview';
import { Stage } from './Stage';

const closest = canvasSize / 6;

/** The preview, large enough to proofread. It opens on the print area. */
export function ZoomSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { design } = useForm();
  const [view, setView] = useState(() => (design ? closeUpOf(design, 1) : wholeCanvas));
  const change = (to: (from: Box) => Partial<Box>) => setView((from) => onCanvas({ ...from, ...to(from) }));
  function zoom(factor: number) {
    change((from) => {
      const width = Math.min(canvasSize, Math.max(closest, from.width / factor));
      return { width, height: width };
    });
  }
  return (
    <Sheet visible scroll={false} title={t('personalization.preview.closeUp')} onClose={onClose}>
      <Stage
        onMove={(across, down) =>
          change(({ x, y, width }) => ({ x: x - across * width, y: y - down * width }))
        }
        onZoom={zoom}
      >
        <LivePreview captioned view={view} testID="zoomed-preview" />
      </Stage>
    </Sheet>
  );
}
