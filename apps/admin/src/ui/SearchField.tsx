import { MAX_SEARCH_LENGTH } from '@garbi/shared/admin/pagination';
import { Search } from 'lucide-react';
import { useEffect, useRef, type ReactNode } from 'react';
import styles from './SearchField.module.css';

const DEBOUNCE_MS = 250;

interface SearchFieldProps {
  label: string;
  value: string;
  onSearch: (text: string) => void;
}

export function SearchField({ label, value, onSearch }: SearchFieldProps): ReactNode {
  const inputRef = useRef<HTMLInputElement>(null);
  const timerRef = useRef<number>(undefined);

  // Navigation changes `value` too. While the field has the focus, its own text is the newer one.
  useEffect(() => {
    const input = inputRef.current;
    if (input && input !== document.activeElement) input.value = value;
  }, [value]);

  useEffect(() => () => window.clearTimeout(timerRef.current), []);

  function scheduleSearch(text: string): void {
    window.clearTimeout(timerRef.current);
    timerRef.current = window.setTimeout(() => onSearch(text.trim()), DEBOUNCE_MS);
  }

  return (
    <search className={styles.search}>
      <Search size={17} />
      <input
        ref={inputRef}
        type="search"
        aria-label={label}
        placeholder={label}
        maxLength={MAX_SEARCH_LENGTH}
        onChange={(event) => scheduleSearch(event.target.value)}
      />
    </search>
  );
}
