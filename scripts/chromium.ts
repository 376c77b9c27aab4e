import { runStep } from './commands';
import { canInstallPackages, findOnPath, installPackage } from './system-packages';

const findChromium = () =>
  process.env.CHROMIUM_PATH ?? findOnPath('chromium', 'chromium-browser', 'google-chrome');

export async function ensureChromium(): Promise<void> {
  if (findChromium()) return;
  await (canInstallPackages()
    ? installPackage('chromium')
    : runStep('Installing Chromium', 'playwright install chromium'));
}

/** Without a path, Playwright uses its own copy. */
export const chromiumOptions = () => ({
  executablePath: findChromium(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
  ],
});
