/** After `denied` the system prompt can be shown again. After `blocked` only the system settings can grant it. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';
