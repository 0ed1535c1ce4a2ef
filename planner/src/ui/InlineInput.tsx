import { useState, type KeyboardEvent } from 'react';

import { normalizeText } from '@/lib/trips/tripContent';

import styles from './InlineInput.module.css';

interface InlineInputProps {
  label: string;
  value: string;
  maxLength: number;
  readOnly: boolean;
  onCommit: (value: string) => void;
}

/** Text that is edited where it stands. Enter or leaving commits; Escape or blank text reverts. */
export function InlineInput({ label, value, maxLength, readOnly, onCommit }: InlineInputProps) {
  const [typedText, setTypedText] = useState<string | null>(null);

  function commitText() {
    const text = normalizeText(typedText ?? '', maxLength);
    if (text !== '') onCommit(text);
    setTypedText(null);
  }

  function handleKeyDown({ key, nativeEvent }: KeyboardEvent) {
    if (key === 'Enter' && !nativeEvent.isComposing) commitText();
    if (key === 'Escape') setTypedText(null);
  }

  return (
    <input
      className={styles.input}
      aria-label={label}
      title={value}
      value={typedText ?? value}
      maxLength={maxLength}
      readOnly={readOnly}
      spellCheck={false}
      data-typing={typedText !== null || undefined}
      onChange={(event) => setTypedText(event.target.value)}
      onBlur={commitText}
      onKeyDown={handleKeyDown}
    />
  );
}
