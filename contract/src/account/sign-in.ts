import { z } from 'zod';
import { languages } from '../sites/schemas';

export const codeLength = 8;
export const codeLifeMinutes = 10;

/** `standIn` is one button; `emailCode` asks for an address and then for the code sent to it. */
export const signInMethodSchema = z.object({ kind: z.enum(['standIn', 'emailCode']) });
export type SignInMethod = z.infer<typeof signInMethodSchema>;

/** One mailbox and nothing else: no list, display name or route. Domains may have any letters. */
const mailbox = /^[\w'+&#=-]+(\.[\w'+&#=-]+)*@([\p{L}\d-]+\.)+[\p{L}\d-]{2,}$/u;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .normalize('NFC')
  .max(254, { abort: true })
  .regex(mailbox, 'Not an email address');

/** People copy a code with the spaces around it, or type it in groups. */
export const codeSchema = z
  .string()
  .max(40)
  .overwrite((typed) => typed.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${codeLength}}$`), `A code has ${codeLength} digits`);

export const codeRequestSchema = z.object({ email: emailSchema, language: z.enum(languages).default('en') });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

/** The challenge is a secret of the phone that asked. A code is worth nothing without it. */
export const challengeSchema = z.object({ challenge: z.string().max(100) });
export type Challenge = z.infer<typeof challengeSchema>;

export const codeProofSchema = z.object({ email: emailSchema, code: codeSchema }).partial();

/** Loose, because the stand-in accepts any. An emailed code is then read with `codeProofSchema`. */
export const credentialsSchema = z
  .object({
    subject: z.string().min(1).max(200).describe('Stand-in only: someone other than its fixed user'),
    email: z.string().max(300),
    code: z.string().max(300),
    ...challengeSchema.shape,
  })
  .partial();
export type Credentials = z.infer<typeof credentialsSchema>;

export const sessionSchema = z.object({ token: z.string(), userId: z.uuid() });
export type Session = z.infer<typeof sessionSchema>;
