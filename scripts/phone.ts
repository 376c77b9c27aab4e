import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';

const address =
  process.env.HOST ??
  Object.values(networkInterfaces())
    .flat()
    .find((network) => network?.family === 'IPv4' && !network.internal)?.address;
if (!address) {
  console.error('This computer is on no local network. Join the network of the phone, or set HOST.');
  process.exit(1);
}
const origin = `http://${address}:${process.env.PORT ?? 3000}`;
console.log(`The demo shop will be open to everyone on this network at ${origin}`);

const shop = spawn(process.execPath, ['bin/giftshop.js', 'demo'], {
  env: { ...process.env, HOST: address },
  stdio: ['ignore', 'pipe', 'inherit'],
});
shop.on('exit', (code) => process.exit(code ?? 1));
// Expo starts last, so that its QR code stays on the screen.
await new Promise<void>((resolve) => {
  shop.stdout.on('data', (chunk: Buffer) => {
    process.stdout.write(chunk);
    if (chunk.includes('The shop is at')) resolve();
  });
});

const expo = spawn('expo start --lan --go', {
  shell: true,
  cwd: 'mobile',
  env: {
    ...process.env,
    EXPO_PUBLIC_API_URL: origin,
    REACT_NATIVE_PACKAGER_HOSTNAME: address,
    EXPO_NO_TELEMETRY: '1',
  },
  stdio: 'inherit',
});
await once(expo, 'exit');
shop.kill();
