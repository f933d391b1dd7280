import { useState } from 'react';

interface DialogState {
  isOpen: boolean;
  open(): void;
  close(): void;
  /** Wraps `callback` so that the dialog closes before it runs. */
  closeBefore<Args extends unknown[]>(callback: (...args: Args) => void): (...args: Args) => void;
}

export function useDialog(): DialogState {
  const [isOpen, setIsOpen] = useState(false);
  return {
    isOpen,
    open: () => setIsOpen(true),
    close: () => setIsOpen(false),
    closeBefore:
      (callback) =>
      (...args) => {
        setIsOpen(false);
        callback(...args);
      },
  };
}
