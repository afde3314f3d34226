import type { InputProblem } from '@tipahiya/domain/input';
import type { ReactElement } from 'react';
import { useText } from '../../i18n/TextContext';
import { AppText } from '../text';

interface FieldErrorProps {
  /** The message of a failed schema check, which is an `InputProblem` key. */
  problem: string | undefined;
}

export function FieldError({ problem }: FieldErrorProps): ReactElement | null {
  const { inputProblems } = useText();
  if (!problem) return null;
  return (
    <AppText role="alert" variant="label" color="danger">
      {inputProblems[problem as InputProblem]}
    </AppText>
  );
}
