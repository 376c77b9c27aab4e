export interface Messages {
  [key: string]: string | Messages;
}

type SameKeys<T> = { [K in keyof T]: T[K] extends string ? string : SameKeys<T[K]> };

/** A feature's words. German must have exactly the keys of English; `errors` words API failures by code. */
export const defineMessages = <T extends Messages>(messages: { en: T; de: NoInfer<SameKeys<T>> }) => messages;
