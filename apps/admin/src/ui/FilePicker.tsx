import { Upload } from 'lucide-react';
import { useId, useState, type ChangeEvent, type ReactNode } from 'react';
import styles from './FilePicker.module.css';
import { IconCircle } from './IconCircle';

interface FilePickerProps {
  label: string;
  hint: string;
  /** File extensions or media types, separated by commas. */
  accept: string;
  onSelect: (file: File) => void;
}

/** A file input that covers its whole area, so that the browser handles both a click and a dropped file. */
export function FilePicker({ label, hint, accept, onSelect }: FilePickerProps): ReactNode {
  const inputId = useId();
  const hintId = useId();
  const [isDragTarget, setIsDragTarget] = useState(false);

  function selectFile({ target }: ChangeEvent<HTMLInputElement>): void {
    const file = target.files?.[0];
    if (file) onSelect(file);
    // Choosing the same file again, after correcting it, would otherwise fire no event.
    target.value = '';
  }

  return (
    <div className={styles.picker} data-drag-target={isDragTarget}>
      <IconCircle icon={Upload} tone="success" />
      <div>
        <label htmlFor={inputId}>{label}</label> or drop it here
        <p id={hintId}>{hint}</p>
      </div>
      <input
        id={inputId}
        type="file"
        accept={accept}
        aria-describedby={hintId}
        onChange={selectFile}
        onDragEnter={() => setIsDragTarget(true)}
        onDragLeave={() => setIsDragTarget(false)}
        onDrop={() => setIsDragTarget(false)}
      />
    </div>
  );
}
