import type { ReactNode } from 'react';

import { Button } from './Button';
import { SubmitButton, type SubmitButtonProps } from './SubmitButton';

interface ConfirmationButtonsProps extends SubmitButtonProps {
  dismissLabel: string;
  onDismiss: () => void;
}

/** The two answers of a sheet that confirms a destructive write. */
export function ConfirmationButtons({ dismissLabel, onDismiss, ...submitProps }: ConfirmationButtonsProps): ReactNode {
  return (
    <>
      <SubmitButton variant="danger" {...submitProps} />
      <Button variant="neutral" label={dismissLabel} onPress={onDismiss} isDisabled={submitProps.mutation.isPending} />
    </>
  );
}
