import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Button, Dialog, InlineError } from '@/ui';
import { showErrors } from './form-errors';

interface FormDialogProps<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  /** Throws to refuse. Each error then shows beside its field, and the dialog stays. */
  onSubmit: (values: Output) => Promise<unknown>;
  onClose: () => void;
  submitLabel?: string;
  /** Shows that it is busy while `onSubmit` waits for the server. */
  waitsForServer?: boolean;
  /** Beside the main button, such as Delete. */
  otherActions?: ReactNode;
  width?: number;
  /** Given a function that submits, for a field's Enter key. */
  children: (submit: () => void) => ReactNode;
}

export function FormDialog<Values extends FieldValues, Output>(
  props: FormDialogProps<Values, Output>,
): ReactNode {
  const { title, form, onSubmit, onClose, submitLabel, waitsForServer, otherActions, width } =
    props;
  const { t } = useLingui();
  const { isDirty, isSubmitting, errors } = useFormState({ control: form.control });
  const handle = form.handleSubmit((values) =>
    onSubmit(values).then(onClose, (error: unknown) => showErrors(form, error)),
  );
  const submit = () => void (isSubmitting || handle());
  return (
    <Dialog
      title={title}
      width={width}
      dirty={isDirty}
      onClose={onClose}
      actions={
        <>
          {otherActions}
          <Button
            label={submitLabel ?? t`Save`}
            variant="primary"
            busy={waitsForServer && isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      {props.children(submit)}
      {errors.root?.message && <InlineError message={errors.root.message} />}
    </Dialog>
  );
}
