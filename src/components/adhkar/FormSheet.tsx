import type { ReactElement, ReactNode } from 'react';
import {
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { Banner, Button, Sheet } from '../../../libs/components';
import { useFormatter } from '../../hooks';
import { attemptEdit } from './limitMessages';

interface FormSheetProps<Input extends FieldValues, Output> {
  title: string;
  submitLabel: string;
  form: UseFormReturn<Input, unknown, Output>;
  /** If it throws `CapacityError`, the sheet shows the limit and stays open. */
  onSubmit: (values: Output) => void;
  onClose: () => void;
  children: (submitForm: () => void) => ReactNode;
}

export function FormSheet<Input extends FieldValues, Output>({
  title,
  submitLabel,
  form,
  onSubmit,
  onClose,
  children,
}: FormSheetProps<Input, Output>): ReactElement {
  const formatter = useFormatter();
  const { isDirty, errors } = useFormState({ control: form.control });
  const saveValues = (values: Output): void => {
    const message = attemptEdit(formatter, () => onSubmit(values));
    if (message) form.setError('root', { message });
    else onClose();
  };
  const submitForm = (): void => void form.handleSubmit(saveValues)();
  return (
    <Sheet
      title={title}
      hasUnsavedInput={isDirty}
      onClose={onClose}
      footer={
        <>
          {errors.root?.message !== undefined && (
            <Banner tone="danger" message={errors.root.message} />
          )}
          <Button label={submitLabel} onPress={submitForm} />
        </>
      }
    >
      {children(submitForm)}
    </Sheet>
  );
}
