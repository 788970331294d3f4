import * as yup from 'yup';
import { OTHER_SLOT_NAME } from '../dayLog';
import { LIMITS } from '../limits';
import { isSameName } from '../slots';
import { textField } from './fields';
import { goalFields } from './goalForm';

export const slotForm = (takenNames: string[]) =>
  yup.object({
    name: textField(LIMITS.slotName, 'Give the meal a name').test(
      'unique',
      'You already have a meal with this name',
      name =>
        ![...takenNames, OTHER_SLOT_NAME].some(taken =>
          isSameName(taken, name),
        ),
    ),
    ...goalFields({ optional: true }),
  });
