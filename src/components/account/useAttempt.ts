import { useRef, useState } from 'react';
import type { Outcome } from '@/store/accountActions';

interface Attempt {
  busy: boolean;
  error: string | null;
  clearError: () => void;
  /** Resolves to whether the action succeeded. While one is running, others are ignored. */
  run: (action: () => Outcome) => Promise<boolean>;
}

/** The state of a form with one request behind its button. */
export function useAttempt(): Attempt {
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);
  // State alone would let two presses in one frame both through.
  const running = useRef(false);

  const run: Attempt['run'] = async (action) => {
    if (running.current) return false;
    running.current = true;
    setBusy(true);
    setError(null);
    const failure = await action();
    running.current = false;
    setBusy(false);
    setError(failure);
    return failure === null;
  };
  return { busy, error, run, clearError: () => setError(null) };
}

interface Field {
  value: string;
  error: string | null;
  onChangeText: (text: string) => void;
}

/** An attempt with one text field, whose error goes when the fan types again. */
export function useFieldAttempt(initial: string): Attempt & { field: Field } {
  const attempt = useAttempt();
  const [value, setValue] = useState(initial);
  const onChangeText = (text: string): void => {
    setValue(text);
    attempt.clearError();
  };
  return { ...attempt, field: { value, error: attempt.error, onChangeText } };
}
