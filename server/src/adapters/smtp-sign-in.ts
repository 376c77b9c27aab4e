import { codeLifeMinutes } from '@giftshop/contract/account/sign-in';
import type { Language } from '@giftshop/contract/sites/schemas';
import { createTransport } from 'nodemailer';
import { isLoopback } from '../config/loopback';
import { invalid } from '../shop/refusal';
import type { EmailCodeSignIn } from './sign-in';

const letters: Record<Language, (code: string) => { subject: string; text: string }> = {
  en: (code) => ({
    subject: 'Your Giftshop sign-in code',
    text: [
      `Your code is ${code}`,
      `Enter it in the app within ${codeLifeMinutes} minutes. It works once. We will never ask you for it by phone or in a message.`,
      'If you did not ask for a code, you can ignore this email.',
    ].join('\n\n'),
  }),
  de: (code) => ({
    subject: 'Dein Anmeldecode für Giftshop',
    text: [
      `Dein Code lautet ${code}`,
      `Gib ihn innerhalb von ${codeLifeMinutes} Minuten in der App ein. Er gilt einmal. Wir fragen dich nie am Telefon oder per Nachricht danach.`,
      'Wenn du keinen Code angefordert hast, kannst du diese E-Mail ignorieren.',
    ].join('\n\n'),
  }),
};

/** The address is taken apart here because nodemailer would let its query switch TLS off. */
export function connectionOf(smtpUrl: string) {
  const url = new URL(smtpUrl);
  const secure = url.protocol === 'smtps:';
  return {
    host: url.hostname.replace(/^\[|\]$/g, ''),
    port: Number(url.port) || (secure ? 465 : 587),
    secure,
    requireTLS: !secure && !isLoopback(url),
    // A local relay usually offers STARTTLS with a certificate that nobody has signed.
    ignoreTLS: !secure && isLoopback(url),
    auth: url.username
      ? { user: decodeURIComponent(url.username), pass: decodeURIComponent(url.password) }
      : undefined,
    // The shopper waits for the answer, and the app gives up after 20 seconds.
    connectionTimeout: 5000,
    greetingTimeout: 5000,
    socketTimeout: 8000,
  };
}

interface MailFailure {
  code?: string;
  command?: string;
  responseCode?: number;
}

/** `smtpUrl` is `smtp://user:password@host:port` (STARTTLS) or `smtps://...`. */
export function smtpSignIn({ smtpUrl, from }: { smtpUrl: string; from: string }): EmailCodeSignIn {
  const transport = createTransport(connectionOf(smtpUrl));
  return {
    kind: 'emailCode',
    async sendCode({ to, code, language }) {
      await transport
        .sendMail({
          from,
          to: { name: '', address: to },
          headers: { 'Auto-Submitted': 'auto-generated', 'Content-Language': language },
          ...letters[language](code),
        })
        // The mail server's own words repeat the address, which must stay out of the logs.
        .catch(({ code: cause, command, responseCode = 0 }: MailFailure) => {
          if (command === 'RCPT TO' && [550, 551, 553].includes(responseCode)) {
            throw invalid('recipientRefused', 'Mail cannot be sent to that address.');
          }
          throw new Error(
            `The mail server failed: ${[cause, command, responseCode].filter(Boolean).join(' ')}`,
          );
        });
    },
  };
}
