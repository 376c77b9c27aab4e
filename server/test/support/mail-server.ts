import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A mail server on this machine that keeps what it is sent. It knows no `nobody@`, and is too busy for `later@`. */
export async function startMailServer() {
  const inbox: { to: string[]; message: string; code: string }[] = [];
  const failures = { nobody: 550, later: 451 };
  const server = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onRcptTo({ address }, _session, done) {
      const responseCode = failures[address.split('@')[0]];
      done(responseCode && Object.assign(new Error(`<${address}> was turned down`), { responseCode }));
    },
    async onData(stream, { envelope }, done) {
      const message = await text(stream);
      const [, code] = message.match(/(?:code is|Code lautet) (\d+)/)!;
      inbox.push({ to: envelope.rcptTo.map(({ address }) => address), message, code });
      done();
    },
  });
  await new Promise((listening) => server.listen(0, '127.0.0.1', listening));
  return {
    inbox,
    settings: {
      smtpUrl: `smtp://127.0.0.1:${server.server.address().port}`,
      from: 'Giftshop <hello@shop.example>',
    },
    close: () => new Promise((closed) => server.close(closed)),
  };
}
