import { useEffect, useEffectEvent, useState } from 'react';

const takeFocus = (dialog: HTMLElement | null) =>
  dialog?.focus({ preventScroll: true });

/** Props that give a dialog the keyboard's focus until it closes, which Escape also does. */
export function useDialogFocus(onEscape: () => void) {
  const [opener] = useState(document.activeElement as HTMLElement | null);
  const onKey = useEffectEvent(
    ({ key }: KeyboardEvent) => key === 'Escape' && onEscape(),
  );

  useEffect(() => {
    document.addEventListener('keyup', onKey);
    return () => {
      document.removeEventListener('keyup', onKey);
      takeFocus(opener);
    };
  }, [opener]);

  return { ref: takeFocus, tabIndex: -1 };
}
