import type {
  FastifyInstance,
  FastifyBaseLogger,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Logger } from 'pino';
import type { BlankSource } from '../adapters/blank-source';
import type { MediaStore } from '../adapters/media-store';
import type { PaymentGateway } from '../adapters/payment-gateway';
import type { SignInService } from '../adapters/sign-in';
import type { Settings } from '../config/settings';
import type { Database, Db } from '../db/database';
import type { Jobs, Queue } from '../jobs/queue';
import type { Clock } from './clock';

/** What differs between the demo and production. Only a composition root chooses them. */
export interface Adapters {
  clock: Clock;
  mediaStore: MediaStore;
  blanks: BlankSource;
  signIn: SignInService;
  /** Without one, no site takes orders. */
  paymentGateway: PaymentGateway | null;
}

/** Everything that a service may use. */
export interface Shop extends Adapters {
  mode: 'demo' | 'production';
  settings: Settings;
  database: Database;
  db: Db;
  jobs: Jobs;
  log: Logger;
  modules: readonly ShopModule[];
}

/** The part of a shop that a command such as `import` opens. */
export type ShopData = Pick<Shop, 'database' | 'db' | 'clock'>;

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

interface Worker {
  name: string;
  run(shop: Shop, data: object): Promise<unknown>;
}

export const worker = <Data extends object>(
  { name }: Queue<Data>,
  run: (shop: Shop, data: Data) => Promise<unknown>,
): Worker => ({ name, run });

/** Work that time makes due. It asks the shop's clock what is due, so it is right under any clock. */
interface Sweep {
  name: string;
  cron: string;
  run(shop: Shop): Promise<unknown>;
}

type Stop = () => Promise<void> | void;

export interface ShopModule {
  /** Mounted under /api/v1, in a scope of their own. */
  routes?(api: Api, shop: Shop): Promise<void> | void;
  workers?: Worker[];
  sweeps?: Sweep[];
  /** Starts what lives as long as the process, and answers how to stop it. */
  start?(shop: Shop): Promise<Stop> | Stop;
  /** Moves a guest's data to the account that they signed in to. Safe to repeat. */
  adoptGuest?(shop: Shop, tx: Db, deviceId: string, userId: string): Promise<void>;
  /** Removes or anonymizes what deleting the user's row does not. */
  eraseShopper?(shop: Shop, tx: Db, userId: string): Promise<void>;
  /** Which of these uploads the module still needs. Those that no module needs expire. */
  photosInUse?(db: Db, keys: string[]): Promise<string[]>;
}

/** A module's in-memory state, such as a cache: made on first use, one for each shop. */
export function perShop<State, Owner extends ShopData = Shop>(
  create: (shop: Owner) => State,
): (shop: Owner) => State {
  const states = new WeakMap<Owner, State>();
  return (shop) => {
    if (!states.has(shop)) states.set(shop, create(shop));
    return states.get(shop) as State;
  };
}
