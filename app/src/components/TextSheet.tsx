import { useState, type PropsWithChildren } from 'react';
import type { z } from 'zod';
import type { Tone } from '@/constants/theme';
import { Button } from './Button';
import { Field } from './Field';
import { Failure } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';

type Props = PropsWithChildren<{
  title: string;
  message?: string;
  label: string;
  /** The contract's rule for the text. */
  rule: z.ZodType<string>;
  initialText?: string;
  submitLabel: string;
  tone?: Tone;
  action: { isPending: boolean; error: Error | null };
  /** Every press of the button, so that other fields can show their errors too. */
  onAttempt?: () => void;
  onSubmit: (text: string) => void;
  onClose: () => void;
}>;

/** A sheet that asks for one piece of text, such as a reason or a note. */
export function TextSheet({
  title,
  message,
  label,
  rule,
  initialText = '',
  action,
  children,
  ...props
}: Props) {
  const [text, setText] = useState(initialText);
  const [tried, setTried] = useState(false);
  const checked = rule.safeParse(text);

  function submit() {
    setTried(true);
    props.onAttempt?.();
    if (checked.success) props.onSubmit(checked.data);
  }

  return (
    <Sheet title={title} onClose={props.onClose} sticky={text !== initialText}>
      {message && <Text tone="muted">{message}</Text>}
      {children}
      <Field
        multiline
        required={!rule.safeParse('').success}
        label={label}
        // Uncontrolled: a sheet's contents update a beat late, which would move the caret.
        defaultValue={initialText}
        onChangeText={setText}
        error={tried ? checked.error?.issues[0]?.message : undefined}
      />
      <Failure error={action.error} />
      <Button
        label={props.submitLabel}
        tone={props.tone}
        busy={action.isPending}
        onPress={submit}
      />
    </Sheet>
  );
}
