import { tidyText } from '@giftshop/contract/products/text';
import { Parser } from 'htmlparser2';

const markup = /<[a-z!/][^<>]*>|&#?\w+;/i;
const unseen = new Set([
  'script',
  'style',
  'title',
  'iframe',
  'noscript',
  'template',
  'svg',
  'object',
  'video',
  'audio',
  'xml',
]);
const paragraphs = new Set([
  'p',
  'ul',
  'ol',
  'dl',
  'table',
  'blockquote',
  'pre',
  'hr',
  'h1',
  'h2',
  'h3',
  'h4',
  'h5',
  'h6',
]);
const lines = new Set(['div', 'li', 'tr', 'dt', 'dd', 'section', 'article']);

/** What a browser would show, with its paragraphs and bullets. Text without markup keeps its line breaks. */
export function htmlToText(html: string): string {
  if (!markup.test(html)) return tidyText(html);
  const parts: string[] = [];
  let hiddenDepth = 0;
  // What is owed before the next visible text.
  let breaks = 0;
  let bullet = '';
  const edge = (tag: string, depth: 1 | -1) => {
    if (unseen.has(tag)) hiddenDepth += depth;
    else if (paragraphs.has(tag)) breaks = Math.max(breaks, 2);
    else if (lines.has(tag)) breaks = Math.max(breaks, 1);
    else if (tag === 'td' || tag === 'th') parts.push(' ');
    if (tag === 'li') bullet = depth > 0 ? '• ' : '';
    if (tag === 'br' && depth > 0) breaks++;
  };
  new Parser({
    onopentagname: (tag) => edge(tag, 1),
    onclosetag: (tag) => edge(tag, -1),
    ontext(text) {
      if (hiddenDepth > 0 || (breaks > 0 && !text.trim())) return;
      parts.push('\n'.repeat(breaks), bullet, text.replace(/[\r\n]/g, ' '));
      [breaks, bullet] = [0, ''];
    },
  }).end(html);
  return tidyText(parts.join(''));
}

const escapes: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '\n': '<br>' };

export const textToHtml = (text: string) => text.replace(/[&<>\n]/g, (character) => escapes[character] ?? '');
