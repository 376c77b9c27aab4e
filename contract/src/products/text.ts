import { apiPrefix } from '../http/protocol';
import { productLimits } from './limits';

const invisible = /[^\P{Cc}\t\n\r]|[\u200B\uFEFF]/gu;

/** The editor and the import store text in the same form, so that an export comes back unchanged. */
export const tidyText = (text: string) =>
  text
    .replace(invisible, '')
    .replace(/[ \t]{2,}|\t/g, ' ')
    .replace(/ ?(?:\r\n?|\n) ?/g, '\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim()
    .normalize();

export const tidyLine = (text: string) => text.replace(invisible, '').replace(/\s+/g, ' ').trim().normalize();

const pictureUrl = new RegExp(`^(?:https?://[^\\s/]|${apiPrefix}/uploads/\\w+$)[^\\s\\p{Cc}]*$`, 'iu');

export const isPictureUrl = (url: string) => url.length <= productLimits.pictureUrl && pictureUrl.test(url);

export const handleFrom = (title: string) =>
  title
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, '-')
    .slice(0, 100)
    .replace(/^-|-$|\p{Cs}/gu, '') || 'product';
