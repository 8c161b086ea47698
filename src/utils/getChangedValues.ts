import type {FieldValues} from 'react-hook-form';

/** Returns the top-level entries of `values` that differ from `defaultValues`. */
export function getChangedValues(values: FieldValues, defaultValues: FieldValues): FieldValues {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([key, value]) => JSON.stringify(value) !== JSON.stringify(defaultValues[key]),
    ),
  );
}
