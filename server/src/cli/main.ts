import { Command } from 'commander';
import { StartupError } from '../config/startup-error';
import { Refusal } from '../shop/refusal';

const program = new Command('giftshop').description('Runs and maintains the gift shop.');

// Each command loads its own code, so that production never loads a stand-in.
program
  .command('demo')
  .description('serve the demo shop, with stand-ins and a generated catalogue')
  .action(async () => (await import('./demo')).runDemo());

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof StartupError || error instanceof Refusal ? error.message : error);
  process.exit(1);
}
