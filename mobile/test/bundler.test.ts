import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

const cacheVersionFor = (address: string) =>
  execFileSync(process.execPath, ['-p', "require('./metro.config').cacheVersion"], {
    cwd: join(__dirname, '..'),
    env: { ...process.env, EXPO_PUBLIC_API_URL: address },
    encoding: 'utf8',
  });

test('builds for two shops share no cached code', () => {
  expect(cacheVersionFor('https://shop.example')).not.toBe(cacheVersionFor('https://staging.example'));
});
