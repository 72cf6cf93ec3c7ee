import { createIntegerTextSchema } from '@tracker/core/common';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from './Button.tsx';
import { Sheet } from './Sheet.tsx';
import { TextField } from './TextField.tsx';

interface NumberSheetProps {
  title: string;
  label: string;
  submitLabel: string;
  initialValue: number | null;
  maxValue: number;
  onSubmit: (value: number) => void;
  onClose: () => void;
  /** Shown under the submit button. */
  secondaryButton?: ReactNode;
}

/** Asks for one integer from 1 to `maxValue`. It is open for as long as it is mounted. */
export function NumberSheet({
  title,
  label,
  submitLabel,
  initialValue,
  maxValue,
  onSubmit,
  onClose,
  secondaryButton,
}: NumberSheetProps): ReactElement {
  const [text, setText] = useState(String(initialValue ?? ''));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const result = createIntegerTextSchema(1, maxValue).safeParse(text);

  function submitValue(): void {
    setIsSubmitted(true);
    if (!result.success) return;
    onClose();
    onSubmit(result.data);
  }

  const footer = (
    <>
      <Button label={submitLabel} onPress={submitValue} />
      {secondaryButton}
    </>
  );
  return (
    <Sheet title={title} isOpen onClose={onClose} footer={footer}>
      <TextField
        label={label}
        value={text}
        error={isSubmitted ? result.error?.issues[0]?.message : undefined}
        onChangeText={setText}
        onSubmitEditing={submitValue}
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
      />
    </Sheet>
  );
}
