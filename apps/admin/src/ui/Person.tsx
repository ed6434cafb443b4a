import type { ReactNode } from 'react';
import { Avatar } from './Avatar';
import { CaptionedText } from './CaptionedText';
import styles from './Person.module.css';

export function Person({ name, caption }: { name: string; caption: ReactNode }): ReactNode {
  return (
    <div className={styles.person}>
      <Avatar name={name} />
      <CaptionedText caption={caption}>{name}</CaptionedText>
    </div>
  );
}
