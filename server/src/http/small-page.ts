import { createHash } from 'node:crypto';
import { palettes, type Palette } from '@giftshop/contract/tokens/palette';
import type { FastifyReply } from 'fastify';

interface Markup {
  markup: string;
}

const escaped = (text: string) => text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

/** Whatever is put into the template stays text. */
export const html = (parts: TemplateStringsArray, ...values: string[]): Markup => ({
  markup: String.raw({ raw: parts }, ...values.map(escaped)),
});

export interface SmallPage {
  language: string;
  title: string;
  body: Markup;
  /** Fixed code, never a caller's text. */
  script?: string;
}

const variables = ({ ink, muted, page, card, border, action, onAction, goldText }: Palette) =>
  Object.entries({ ink, muted, page, card, border, action, onAction, goldText })
    .map(([name, color]) => `--${name}:${color}`)
    .join(';');

const style = `
:root{color-scheme:light dark;${variables(palettes.light)}}
@media(prefers-color-scheme:dark){:root{${variables(palettes.dark)}}}
*{box-sizing:border-box;margin:0}
body{min-height:100vh;display:grid;place-items:center;padding:16px;background:var(--page);color:var(--ink);font:16px/1.5 Inter,system-ui,sans-serif}
main{width:100%;max-width:400px;padding:32px 24px;display:grid;gap:12px;text-align:center;background:var(--card);border:1px solid var(--border);border-radius:16px}
h1{font-size:32px;line-height:1.2;letter-spacing:-.02em}
p{color:var(--muted);font-size:14px}
.label{color:var(--goldText);font-size:12px;font-weight:600;letter-spacing:.08em;text-transform:uppercase}
form{display:grid;gap:12px;margin:12px 0}
.button{display:block;padding:14px 24px;font:inherit;font-weight:600;text-decoration:none;cursor:pointer;color:var(--onAction);background:var(--action);border:1px solid var(--action);border-radius:999px}
.button.quiet{color:var(--ink);background:none;border-color:var(--border)}
.button:active{opacity:.7}`;

const allow = (source: string) => `'sha256-${createHash('sha256').update(source).digest('base64')}'`;
const policy = `default-src 'none'; base-uri 'none'; frame-ancestors 'none'; form-action 'self'; style-src ${allow(style)}`;

/** For the few pages that a shopper sees outside the app. */
export function sendPage(reply: FastifyReply, { language, title, body, script }: SmallPage) {
  return reply
    .type('text/html; charset=utf-8')
    .header('content-security-policy', script ? `${policy}; script-src ${allow(script)}` : policy)
    .send(
      `<!doctype html><html lang="${escaped(language)}"><meta charset="utf-8">` +
        `<meta name="viewport" content="width=device-width,initial-scale=1"><title>${escaped(title)}</title>` +
        `<style>${style}</style><main>${body.markup}</main>${script ? `<script>${script}</script>` : ''}</html>`,
    );
}
