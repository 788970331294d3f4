import { atom } from 'jotai';

export interface Notice {
  message: string;
  isError?: boolean;
  actions?: { label: string; run(): unknown }[];
}

export interface Question<Answer extends string = string> {
  title: string;
  message: string;
  answers: { value: Answer; label: string; danger?: boolean }[];
  cancelLabel?: string;
}

export const noticeAtom = atom<Notice | null>(null);

export const questionAtom = atom<
  (Question & { reply(answer: string | null): void }) | null
>(null);

/** The action that opened the Paywall, waiting to hear whether it may go on. */
export const blockedActionAtom = atom<{
  release(allowed: boolean): void;
} | null>(null);
