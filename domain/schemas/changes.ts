import { LIMITS } from '../limits';
import { byMacro, MACROS } from '../macros';
import {
  DEFAULT_UNITS,
  FOOD_SOURCES,
  ITEM_MODES,
  SETTINGS_ID,
  slotGoalId,
  type Change,
  type Instant,
  type RecordData,
  type RecordType,
} from '../records';
import {
  anyText,
  check,
  choice,
  day,
  flag,
  instant,
  list,
  positive,
  quantity,
  shape,
  text,
  uuid,
  type Checked,
} from './fields';

const MOST_ORDER = 1_000_000;
const reference = () => text(100);
const optionalGoal = () => quantity(LIMITS.goalGrams).nullable().default(null);
const macroFields = byMacro(() =>
  quantity(LIMITS.macroGrams).nullable().defined(),
);

const snapshotFields = {
  name: text(LIMITS.catalogueName).required(),
  brand: text(LIMITS.brand).nullable().default(null),
  refAmount: positive(LIMITS.amount).required(),
  unit: text(LIMITS.unit).required(),
  gramsPerUnit: positive(LIMITS.amount).nullable().default(null),
  measures: list(LIMITS.measures)
    .of(
      shape({
        unit: text(LIMITS.unit).required(),
        grams: positive(LIMITS.amount).required(),
      }),
    )
    .default([]),
  ...macroFields,
};

const portionFields = {
  foodId: reference().required(),
  food: shape(snapshotFields),
  amount: positive(LIMITS.amount).required(),
  unit: text(LIMITS.unit).required(),
  driverMacro: choice(MACROS).nullable().default(null),
  driverGrams: positive(LIMITS.goalGrams).nullable().default(null),
};

const mealItem = shape({
  id: reference().required(),
  order: quantity(MOST_ORDER).integer().required(),
  mode: choice(ITEM_MODES).required(),
  locked: flag().default(false),
  ...portionFields,
}).test(
  'driver',
  ({ path }) => `${path} needs driverMacro and driverGrams in driver mode`,
  item => item.mode !== 'driver' || !!(item.driverMacro && item.driverGrams),
);

/** What a record's data repeats from around it. The sender is not trusted. */
interface Envelope {
  id: string;
  updatedAt: Instant;
  ownerId: string;
}

type Checker<T extends RecordType> = (
  sent: object,
  ownerId: string,
) => Checked<Change<T>>;

function checker<T extends RecordType, Fields>(kind: {
  type: T;
  id: ReturnType<typeof anyText>;
  body: { validateSync(sent: unknown): { data: Fields } };
  finish: (fields: Fields, envelope: Envelope) => RecordData[T];
  idOf?: (fields: Fields) => string;
}): Checker<T> {
  const { type } = kind;
  const head = shape({
    id: kind.id.required(),
    updatedAt: instant().required(),
    deleted: flag(),
  });
  return (sent, ownerId) => {
    const checkedHead = check(head, sent);
    if ('problem' in checkedHead) return checkedHead;
    const { id, updatedAt, deleted } = checkedHead.value;
    if (deleted) return { value: { type, id, updatedAt, deleted } };

    const body = check(kind.body, sent);
    if ('problem' in body) return body;
    if (kind.idOf && kind.idOf(body.value.data) !== id) {
      return { problem: 'id must match the record’s data' };
    }
    const data = kind.finish(body.value.data, { id, updatedAt, ownerId });
    return { value: { type, id, updatedAt, data } };
  };
}

const dataOf = <S extends Parameters<typeof shape>[0]>(fields: S) =>
  shape({ data: shape(fields) });

const CHECKERS: { [T in RecordType]: Checker<T> } = {
  settings: checker({
    type: 'settings',
    id: choice<string>([SETTINGS_ID]),
    body: dataOf({ defaultUnit: choice(DEFAULT_UNITS).required() }),
    finish: settings => settings,
  }),
  dailyGoal: checker({
    type: 'dailyGoal',
    id: day(),
    body: dataOf({
      ...byMacro(() => quantity(LIMITS.goalGrams).required()),
      effectiveFrom: day().required(),
    }),
    idOf: goal => goal.effectiveFrom,
    finish: goal => goal,
  }),
  recurringMeal: checker({
    type: 'recurringMeal',
    id: uuid(),
    body: dataOf({
      name: text(LIMITS.slotName).required(),
      order: quantity(MOST_ORDER).integer().required(),
      retiredFrom: day().nullable().default(null),
      createdAt: instant().required(),
    }),
    finish: slot => slot,
  }),
  slotGoal: checker({
    type: 'slotGoal',
    id: reference(),
    body: dataOf({
      slotId: uuid().required(),
      effectiveFrom: day().required(),
      ...byMacro(optionalGoal),
    }),
    idOf: slotGoalId,
    finish: goal => goal,
  }),
  food: checker({
    type: 'food',
    id: uuid(),
    body: dataOf({
      ...snapshotFields,
      name: text(LIMITS.foodName).required(),
      source: choice(FOOD_SOURCES).required(),
      externalId: reference().nullable().default(null),
      barcode: reference().nullable().default(null),
      copiedFromId: reference().nullable().default(null),
    }),
    finish: (food, envelope) => ({ ...food, ...envelope }),
  }),
  meal: checker({
    type: 'meal',
    id: uuid(),
    body: dataOf({
      name: text(LIMITS.mealName).required(),
      goalP: optionalGoal(),
      goalC: optionalGoal(),
      goalF: optionalGoal(),
      createdAt: instant().required(),
      items: list(LIMITS.mealItems).of(mealItem).required(),
    }),
    finish: (meal, { id }) => ({
      ...meal,
      items: meal.items
        .map(item => ({
          ...item,
          ...(item.mode === 'amount' && {
            driverMacro: null,
            driverGrams: null,
          }),
          mealId: id,
        }))
        .sort((a, b) => a.order - b.order),
    }),
  }),
  logEntry: checker({
    type: 'logEntry',
    id: uuid(),
    body: dataOf({
      date: day().required(),
      slotId: uuid().nullable().default(null),
      ...portionFields,
      ...macroFields,
      sourceMealId: uuid().nullable().default(null),
      mealMultiple: positive(LIMITS.amount).nullable().default(null),
      createdAt: instant().required(),
    }),
    finish: entry => entry,
  }),
};

export const RECORD_TYPES = Object.keys(CHECKERS) as RecordType[];

const typed = shape({ type: choice(RECORD_TYPES).required() }).label('A write');

/** The one gate for a record, on the device before it is kept and on the server. */
export function checkChange(sent: unknown, ownerId: string): Checked<Change> {
  const head = check(typed, sent);
  return 'problem' in head
    ? head
    : CHECKERS[head.value.type](sent as object, ownerId);
}
