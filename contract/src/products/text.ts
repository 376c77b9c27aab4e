import { apiPrefix } from '../http/protocol';
import { onlyStyleName, productLimits } from './limits';

const invisible = /[^\P{Cc}\t\n\r]|[\u200B\uFEFF]/gu;

/** The editor and the import store text in the same form, so that an export comes back unchanged. */
export const tidyText = (text: string) =>
  text
    .replace(invisible, '')
    .replace(/[ \t]{2,}|\t/g, ' ')
    .split(/\r\n?|\n/)
    .map((line) => line.trim())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim()
    .normalize();

const plainLine = /^[!-~]+(?: [!-~]+)*$/;

export const tidyLine = (text: string) =>
  text.length <= productLimits.line && plainLine.test(text)
    ? text
    : text.replace(invisible, '').replace(/\s+/g, ' ').trim().normalize();

/** "Default Title" is Shopify's mark for a product's only style, and not for shoppers to read. */
export const styleNameFrom = (name: string) =>
  name.toLowerCase() === 'default title' ? onlyStyleName : name;

const pictureUrl = new RegExp(`^(?:https?://[^\\s/]|${apiPrefix}/uploads/\\w+$)[^\\s\\p{Cc}]*$`, 'iu');

export const isPictureUrl = (url: string) => url.length <= productLimits.pictureUrl && pictureUrl.test(url);

export const handleFrom = (title: string) =>
  title
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, '-')
    .slice(0, 100)
    .replace(/^-|-$|\p{Cs}/gu, '') || 'product';
