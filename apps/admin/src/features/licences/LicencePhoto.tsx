import type { LicenceSide } from '@garbi/shared';
import { ImageOff, RotateCw, ZoomIn, ZoomOut } from 'lucide-react';
import { useRef, useState, type PointerEvent, type ReactNode } from 'react';
import { flushSync } from 'react-dom';
import { useApiClient } from '../../api/api-client';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { StatusMessage } from '../../ui/StatusMessage';
import styles from './LicencePhoto.module.css';

const MAX_ZOOM = 4;
const PRIMARY_MOUSE_BUTTON = 1;
const TITLES: Record<LicenceSide, string> = { front: 'Front', back: 'Back' };

function panViewport(event: PointerEvent): void {
  if (event.buttons === PRIMARY_MOUSE_BUTTON)
    event.currentTarget.scrollBy(-event.movementX, -event.movementY);
}

export function LicencePhoto({ licenceId, side }: { licenceId: string; side: LicenceSide }): ReactNode {
  const photoUrl = useApiClient().buildUrl(`/admin/licences/${licenceId}/photos/${side}`);
  const [zoom, setZoom] = useState(1);
  const [rotationDegrees, setRotationDegrees] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  const viewportRef = useRef<HTMLDivElement>(null);

  /** Keeps the same point of the photo in the centre of the viewport. */
  function changeZoom(nextZoom: number): void {
    const viewport = viewportRef.current;
    if (!viewport) return;
    const centerX = (viewport.scrollLeft + viewport.clientWidth / 2) * (nextZoom / zoom);
    const centerY = (viewport.scrollTop + viewport.clientHeight / 2) * (nextZoom / zoom);
    flushSync(() => setZoom(nextZoom));
    viewport.scrollTo(centerX - viewport.clientWidth / 2, centerY - viewport.clientHeight / 2);
  }

  if (hasFailed) {
    return (
      <Card title={TITLES[side]} isFlush>
        <StatusMessage
          icon={ImageOff}
          tone="error"
          title="The photo could not be loaded"
          message="Do not decide without seeing it."
        >
          <Button onClick={() => setHasFailed(false)}>Try again</Button>
        </StatusMessage>
      </Card>
    );
  }

  const controls = (
    <>
      <Button
        size="small"
        icon={ZoomOut}
        aria-label={`Zoom out of the ${side}`}
        onClick={() => changeZoom(Math.max(1, zoom - 1))}
      />
      <output className={styles.zoom}>{zoom * 100}%</output>
      <Button
        size="small"
        icon={ZoomIn}
        aria-label={`Zoom in on the ${side}`}
        onClick={() => changeZoom(Math.min(MAX_ZOOM, zoom + 1))}
      />
      <Button
        size="small"
        icon={RotateCw}
        aria-label={`Rotate the ${side}`}
        onClick={() => setRotationDegrees(rotationDegrees + 90)}
      />
    </>
  );
  return (
    <Card title={TITLES[side]} actions={controls}>
      <div
        ref={viewportRef}
        role="region"
        aria-label={`${TITLES[side]} photo`}
        tabIndex={0}
        className={styles.viewport}
        data-zoomed={zoom > 1}
        onPointerMove={panViewport}
      >
        <div className={styles.canvas} style={{ width: `${zoom * 100}%`, height: `${zoom * 100}%` }}>
          <img
            src={photoUrl}
            alt={`${TITLES[side]} of the licence`}
            draggable={false}
            data-sideways={rotationDegrees % 180 !== 0}
            style={{ rotate: `${rotationDegrees}deg` }}
            onError={() => setHasFailed(true)}
          />
        </div>
      </div>
    </Card>
  );
}
