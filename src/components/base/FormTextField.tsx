import type { ReactElement, ReactNode } from 'react';
import { Controller, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { CharacterCounter, Field } from './Field';
import { TextBox, type TextBoxProps } from './TextBox';

interface FormTextFieldProps<Values extends FieldValues> extends TextBoxProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  accessory?: ReactNode;
  /** Shows a counter. `maxLength` would truncate pastes and break Japanese composition. */
  characterLimit?: number;
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  accessory,
  characterLimit,
  ...boxProps
}: FormTextFieldProps<Values>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <Field
          label={boxProps.label}
          error={fieldState.error?.message}
          accessory={
            characterLimit ? (
              <CharacterCounter text={field.value} limit={characterLimit} />
            ) : (
              accessory
            )
          }
        >
          <TextBox
            {...boxProps}
            ref={field.ref}
            value={field.value}
            isInvalid={fieldState.invalid}
            onChangeText={field.onChange}
          />
        </Field>
      )}
    />
  );
}
