import type { ComponentProps } from 'react';
import {
  useController,
  useWatch,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatDate } from '@/utils/dates';
import { localDateOrder, readDate } from '@/utils/typed-date';
import { Choices } from './Choices';
import { Field, Labelled, type FieldProps, type LabelProps } from './Field';

type Bound<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<Values, Output> & FieldProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}

export function FormChoices<Values extends FieldValues, Output>({
  control,
  name,
  options,
  variant,
  ...labelled
}: Bound<Values, Output> &
  LabelProps &
  Pick<ComponentProps<typeof Choices>, 'options' | 'variant'>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Labelled error={fieldState.error?.message} {...labelled}>
      <Choices
        label={labelled.label}
        options={options}
        variant={variant}
        value={field.value}
        onChange={field.onChange}
      />
    </Labelled>
  );
}

/** Takes a date however it is typed, and shows how it was read. Pair it with `TypedDate`. */
export function FormDate<Values extends FieldValues, Output>(
  props: Bound<Values, Output> & FieldProps,
) {
  const { t } = useTranslation();
  const date = readDate(
    useWatch({ control: props.control, name: props.name }) ?? '',
  );
  return (
    <FormField
      placeholder={t(`common.date.${localDateOrder()}`)}
      hint={
        date &&
        t('common.date.reading', { date: formatDate(date, 'D MMMM YYYY') })
      }
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      {...props}
    />
  );
}
