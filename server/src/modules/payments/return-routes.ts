import { uuidParamsSchema } from '@giftshop/contract/http/schemas';
import { languages, type Language } from '@giftshop/contract/sites/schemas';
import { z } from 'zod';
import { html, sendPage, type SmallPage } from '../../http/small-page';
import type { Api } from '../../shop/shop';
import { returnTargets, type ReturnTarget } from './service';

const words = {
  en: { title: 'Almost done', text: 'The shop will show you the result.', back: 'Back to the shop' },
  de: { title: 'Fast geschafft', text: 'Das Ergebnis siehst du im Shop.', back: 'Zurück zum Shop' },
};

const followLink = "location.replace(document.querySelector('a').href)";

/** It can lead only to the order's own screen, so it is no open redirect. */
function returnPage(orderId: string, to: ReturnTarget, language: Language): SmallPage {
  const { title, text, back } = words[language];
  const link = `${to === 'app' ? 'giftshop://' : '/'}orders/${orderId}/confirmation`;
  return {
    language,
    title,
    body: html`<h1>${title}</h1>
      <p>${text}</p>
      <a class="button" href="${link}">${back}</a>`,
    // On the web this is a popup over the app, which is already waiting for the result.
    script: to === 'web' ? `close();setTimeout(()=>${followLink},500)` : followLink,
  };
}

export function returnRoute(api: Api) {
  api.get(
    '/payments/return/:id',
    {
      config: { access: 'open' },
      schema: {
        summary: 'The page that leads from the gateway back to the app. It changes nothing',
        params: uuidParamsSchema,
        querystring: z.object({ to: z.enum(returnTargets), language: z.enum(languages) }),
      },
    },
    ({ params, query }, reply) => sendPage(reply, returnPage(params.id, query.to, query.language)),
  );
}
