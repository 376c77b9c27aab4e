import type { ReactNode } from 'react';

/** A phone spends nothing on views that are out of sight, so only the web twin has work to do. */
export const RestsWhileTyping = ({ children }: { children: ReactNode }) => children;
