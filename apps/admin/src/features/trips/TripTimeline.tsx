import type { TripEvent } from '@garbi/shared/admin/trips';
import type { ReactNode } from 'react';
import { formatDateTime } from '../../formatting';
import { CaptionedText } from '../../ui/CaptionedText';
import { Card } from '../../ui/Card';
import { IconCircle } from '../../ui/IconCircle';
import { describeEventDetail, EVENT_STYLES } from './trip-event-labels';
import styles from './TripTimeline.module.css';

export function TripTimeline({ events }: { events: TripEvent[] }): ReactNode {
  return (
    <Card title="Timeline">
      <ol className={styles.timeline}>
        {events.map((event) => {
          const { title, icon, tone } = EVENT_STYLES[event.type];
          return (
            <li key={event.id}>
              <IconCircle icon={icon} tone={tone} />
              <CaptionedText caption={describeEventDetail(event)}>
                <strong>{title}</strong>
              </CaptionedText>
              <time dateTime={event.createdAt}>{formatDateTime(event.createdAt)}</time>
            </li>
          );
        })}
      </ol>
    </Card>
  );
}
