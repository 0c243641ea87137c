import type { ComponentProps } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { LabeledInput } from './LabeledInput';

interface FormInputProps<Values extends FieldValues> extends ComponentProps<
  typeof LabeledInput
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

/** A LabeledInput bound to a react-hook-form field. */
export function FormInput<Values extends FieldValues>({
  control,
  name,
  ...inputProps
}: FormInputProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <LabeledInput
      {...inputProps}
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
    />
  );
}
