import { Descriptions } from 'antd';
import type { ReactNode } from 'react';

/** Labels and values, one under the other. An empty value is left out. */
export function Facts({ facts }: { facts: Record<string, ReactNode> }) {
  return (
    <Descriptions
      column={1}
      size="small"
      styles={{ label: { width: 90 }, content: { whiteSpace: 'pre-wrap' } }}
      items={Object.entries(facts).flatMap(([label, children]) =>
        children ? { key: label, label, children } : [],
      )}
    />
  );
}
