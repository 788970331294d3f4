import { Hint } from '@/components/feedback/Hint';

export const FromTodayHint = () => (
  <Hint icon="clock">
    Changes apply from today. Past days keep their goals.
  </Hint>
);
