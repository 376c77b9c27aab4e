import { encodings } from '@giftshop/contract/import/protocol';
import { Command, Option } from 'commander';
import { StartupError } from '../config/startup-error';
import { fixImageThreads } from '../modules/media/image-threads';
import { Refusal } from '../shop/refusal';
import type { ImportFlags } from './import';

fixImageThreads();

const program = new Command('giftshop').description('Runs and maintains the gift shop.');

// Each command loads its own code, so that production never loads a stand-in.
program
  .command('demo')
  .description('serve the demo shop, with stand-ins and a generated catalogue')
  .action(async () => (await import('./demo')).runDemo());
program
  .command('serve')
  .description('serve a real shop')
  .action(async () => (await import('./serve')).runServe());
program
  .command('migrate')
  .description('bring the database up to date; serving does this too')
  .action(async () => (await import('./migrate')).runMigrate());
program
  .command('import <file>')
  .description("add and update a site's products from a Shopify product CSV")
  .requiredOption('--site <id>', 'the site, such as us')
  .option('--dry-run', 'check the file and store nothing')
  .option('--json', 'print the result as one line of JSON')
  .addOption(new Option('--encoding <name>', "the file's encoding").choices(encodings).default('utf-8'))
  .action(async (file: string, flags: ImportFlags) => (await import('./import')).runImport(file, flags));
program
  .command('export [file]')
  .description("write a site's products as CSV, to the file or to standard output")
  .requiredOption('--site <id>', 'the site, such as us')
  .action(async (file: string | undefined, { site }: { site: string }) =>
    (await import('./import')).runExport(file, site),
  );
program
  .command('backup <folder>')
  .description('save the PostgreSQL database and the pictures in a new folder')
  .action(async (folder: string) => (await import('./backup')).runBackup(folder));
program
  .command('restore <folder>')
  .description('load a backup into an empty PostgreSQL database')
  .action(async (folder: string) => (await import('./backup')).runRestore(folder));

const staff = program.command('staff').description('manage staff accounts');
staff
  .command('list')
  .description('list the accounts')
  .action(async () => (await import('./staff')).runStaff('list'));
for (const [action, description] of [
  ['add', 'add an account and print its password'],
  ['reset', 'print a new password and end every sign-in'],
  ['remove', 'remove an account'],
  ['metrics-token', 'print a token that can read the metrics only'],
] as const) {
  staff
    .command(`${action} <username>`)
    .description(description)
    .action(async (username: string) => (await import('./staff')).runStaff(action, username));
}

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof StartupError || error instanceof Refusal ? error.message : error);
  process.exit(1);
}
