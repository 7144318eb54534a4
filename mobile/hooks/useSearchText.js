import { useState } from 'react';
import { useDebounce } from 'use-debounce';

const DEBOUNCE_MS = 250;

/** `text` follows each keystroke. `search` is the trimmed text once typing pauses, or undefined. */
export default function useSearchText() {
  const [text, setText] = useState('');
  const [debouncedText] = useDebounce(text.trim(), DEBOUNCE_MS);
  return { text, setText, search: (text && debouncedText) || undefined };
}
