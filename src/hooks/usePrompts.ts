import { useSetAtom } from 'jotai';
import { useCallback, useMemo } from 'react';
import { messageOf } from '@/services/errors';
import {
  noticeAtom,
  questionAtom,
  type Notice,
  type Question,
} from '@/store/atoms/prompts';

export function useNotice() {
  const setNotice = useSetAtom(noticeAtom);
  return useMemo(
    () => ({
      tell: (message: string, actions?: Notice['actions']) =>
        setNotice({ message, actions }),
      tellFailure: (error: unknown) =>
        setNotice({ message: messageOf(error), isError: true }),
    }),
    [setNotice],
  );
}

/** Asks in a sheet, and resolves with the answer, or null when it is dismissed. */
export function useQuestion() {
  const setQuestion = useSetAtom(questionAtom);
  return useCallback(
    <Answer extends string>(question: Question<Answer>) =>
      new Promise<Answer | null>(resolve =>
        setQuestion({
          ...question,
          reply(answer) {
            setQuestion(null);
            resolve(answer as Answer | null);
          },
        }),
      ),
    [setQuestion],
  );
}
