import { useSearchParams } from 'next/navigation';

/** State in the URL's query, so that a list's filters survive a reload and the back button. Absent is `''`. */
export function useSearchParam(name: string): [value: string, setValue: (value: string) => void] {
  const searchParams = useSearchParams();

  function setValue(value: string): void {
    const url = new URL(window.location.href);
    if (value) url.searchParams.set(name, value);
    else url.searchParams.delete(name);
    window.history.replaceState(null, '', url);
  }

  return [searchParams.get(name) ?? '', setValue];
}
