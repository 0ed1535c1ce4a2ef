import { Button, type ButtonProps } from './Button';
import { describeRequestError } from './describeRequestError';
import { FieldError } from './Field';

interface SubmitButtonProps extends Omit<ButtonProps, 'isLoading'> {
  mutation: { isPending: boolean; error: Error | null };
  describeError?: (error: Error) => string;
}

/** A form's main button, with its mutation's progress and, above it, its error. */
export function SubmitButton({
  mutation,
  describeError = describeRequestError,
  ...buttonProps
}: SubmitButtonProps) {
  return (
    <>
      {mutation.error && <FieldError message={describeError(mutation.error)} />}
      <Button size="large" isLoading={mutation.isPending} {...buttonProps} />
    </>
  );
}
