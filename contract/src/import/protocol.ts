export const maxImportBytes = 200 * 1024 * 1024;
export const importTooLarge = 'This file is over 200 MB. Split it and import the parts one by one.';

/** A UTF-16 file is known by its byte order mark, whatever the choice. */
export const encodings = ['utf-8', 'windows-1252', 'macintosh'] as const;
export type Encoding = (typeof encodings)[number];

export interface ImportProgress {
  stage: 'reading' | 'checking' | 'saving';
  percent: number;
}

/** With errors nothing is stored, and every count is 0. */
export interface ImportReport {
  products: number;
  variants: number;
  created: number;
  changed: number;
  unchanged: number;
  warnings: string[];
  errors: string[];
}

/** The answer to an import is one of these on each line: progress, and last the report. */
export interface ImportLine {
  progress?: ImportProgress;
  report?: ImportReport;
}
