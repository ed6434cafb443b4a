const VISIBLE_DURATION_MS = 5000;

/** Shows what the phone's operating system would show or do, above the app. */
export function showSystemNotice(text: string): void {
  const notice = document.createElement('div');
  notice.role = 'status';
  notice.textContent = text;
  notice.style.cssText = `position: fixed; z-index: 10000; inset: 12px 12px auto; padding: 14px 16px; border-radius: 18px;
    background: #2c2c2e; color: #fff; font: 14px/1.35 system-ui, sans-serif; pointer-events: none`;
  document.body.append(notice);
  setTimeout(() => notice.remove(), VISIBLE_DURATION_MS);
}
