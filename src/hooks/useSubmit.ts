import type { FieldValues, UseFormHandleSubmit } from 'react-hook-form';
import { useSinglePress } from './useSinglePress';

/** Checks the form and runs `save` once, whether Enter or the button is pressed. */
export function useSubmit<Values extends FieldValues>(
  form: { handleSubmit: UseFormHandleSubmit<Values> },
  save: (values: Values) => Promise<boolean> | boolean,
) {
  return useSinglePress(async () => {
    let saved = false;
    await form.handleSubmit(async values => {
      saved = await save(values);
    })();
    return saved;
  });
}
