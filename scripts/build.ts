import { ensureBuilt, shopTargets } from './targets';

const named = process.argv.slice(2);
await Promise.all((named.length > 0 ? named : shopTargets).map(ensureBuilt));
