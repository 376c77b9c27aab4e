import { scramble } from './chance';

/** Padded, so that ids sort in the order in which the products were made. */
export const sampleProductId = (siteId: string, number: number) =>
  `${siteId}-${String(number).padStart(6, '0')}`;

/** Products fall into equal cohorts. Most take turns to be promoted; the rest never are. */
const cohorts = 30;
export const promotedCohorts = 24;

export const cohortOf = (number: number) => scramble(number, 30) % cohorts;

export const isEverPromoted = (number: number) => cohortOf(number) < promotedCohorts;
