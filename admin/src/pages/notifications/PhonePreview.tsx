import type { Content } from '@giftshop/contract/notifications/schemas';
import { palettes } from '@giftshop/contract/tokens/palette';
import { radius, space } from '@giftshop/contract/tokens/scale';
import { Flex, Typography } from 'antd';
import { Gift } from 'lucide-react';
import type { CSSProperties } from 'react';

const colors = palettes.light;
const card: CSSProperties = {
  padding: space.sm,
  borderRadius: radius.lg,
  color: colors.ink,
  overflowWrap: 'anywhere',
};
const cutAfter = (lines: number): CSSProperties => ({
  display: '-webkit-box',
  WebkitBoxOrient: 'vertical',
  WebkitLineClamp: lines,
  overflow: 'hidden',
});

interface Props {
  content: Pick<Content, 'title' | 'body' | 'imageUrl'>;
  /** `HH:mm` */
  time: string;
}

/** As wide as a small phone, and cut off where its lock screen would. */
export function PhonePreview({ content: { title, body, imageUrl }, time }: Props) {
  return (
    <Flex
      vertical
      gap={space.xs}
      role="figure"
      aria-label="On a phone"
      style={{ width: 344, lineHeight: 1.35 }}
    >
      <div style={{ padding: `${space.lg}px ${space.sm}px`, borderRadius: space.xl, background: colors.fir }}>
        <div
          style={{
            marginBottom: space.md,
            color: colors.onNight,
            fontSize: 56,
            fontWeight: 600,
            textAlign: 'center',
          }}
        >
          {time}
        </div>
        <Flex gap={space.sm} align="center" style={{ ...card, background: colors.floating }}>
          <Flex
            align="center"
            justify="center"
            style={{ flex: '0 0 38px', height: 38, borderRadius: radius.sm, background: colors.night }}
          >
            <Gift aria-hidden size={22} color={colors.gold} />
          </Flex>
          <div style={{ minWidth: 0 }}>
            <div style={{ ...cutAfter(1), fontWeight: 600 }}>{title}</div>
            <div style={cutAfter(2)}>{body}</div>
          </div>
        </Flex>
      </div>
      <Typography.Text type="secondary">In the inbox</Typography.Text>
      <Flex gap={space.sm} align="start" style={{ ...card, border: `1px solid ${colors.border}` }}>
        {imageUrl && (
          <img
            src={imageUrl}
            alt=""
            width={76}
            height={76}
            style={{ borderRadius: radius.md, objectFit: 'cover' }}
          />
        )}
        <div>
          <div style={{ fontSize: 16, fontWeight: 600 }}>{title}</div>
          <div style={{ color: colors.mutedOnGrey }}>{body}</div>
        </div>
      </Flex>
    </Flex>
  );
}
