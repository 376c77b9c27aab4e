import type { Field } from '@giftshop/contract/personalization/fields';
import type { DraftArtwork } from '@giftshop/contract/personalization/staff-schemas';
import { space } from '@giftshop/contract/tokens/scale';
import { Alert, Button, Col, Flex, Row } from 'antd';
import { useState } from 'react';
import { PictureUpload } from '../../components/PictureUpload';
import { fieldsWithoutSlot, replaceAt, type Selection } from './draft';
import { LayoutCard } from './LayoutCard';
import { PresetCard } from './PresetCard';
import { Stage } from './Stage';
import { useSupplies } from './supplies';

interface Props {
  artwork: DraftArtwork;
  fields: readonly Field[];
  locale: string;
  onChange(artwork: DraftArtwork | null): void;
}

export function ArtworkEditor({ artwork, fields, locale, onChange }: Props) {
  const [selection, select] = useState<Selection>({ area: 0, slot: null });
  const supplies = useSupplies(artwork);
  const change = (part: Partial<DraftArtwork>) => onChange({ ...artwork, ...part });
  const unplaced = fieldsWithoutSlot(artwork.design, fields).map(({ label }) => label);
  return (
    <Row gutter={[space.md, space.md]}>
      <Col xs={24} lg={12}>
        <Flex vertical gap={space.sm}>
          <Stage
            artwork={artwork}
            supplies={supplies}
            selection={selection}
            onSelect={select}
            onChange={(index, area) =>
              change({ design: { areas: replaceAt(artwork.design.areas, index, area) } })
            }
          />
          <Flex gap={space.xs}>
            <PictureUpload label="Replace the photograph" onUploaded={({ blank }) => change({ blank })} />
            <Button type="text" danger onClick={() => onChange(null)}>
              Remove this style’s design
            </Button>
          </Flex>
          {unplaced.length > 0 && (
            <Alert
              type="warning"
              showIcon
              title={`No slot shows ${unplaced.join(', ')}, so the workshop file will lack it.`}
            />
          )}
          {supplies.missing.length > 0 && (
            <Alert type="warning" showIcon title={`Could not load ${supplies.missing.join(', ')}.`} />
          )}
        </Flex>
      </Col>
      <Col xs={24} lg={12}>
        <Flex vertical gap={space.md}>
          <LayoutCard
            design={artwork.design}
            fields={fields}
            selection={selection}
            onSelect={select}
            onChange={(design) => change({ design })}
          />
          <PresetCard
            artwork={artwork}
            fields={fields}
            fonts={supplies.fonts}
            locale={locale}
            onChange={(preset) => change({ preset })}
          />
        </Flex>
      </Col>
    </Row>
  );
}
