import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { InlineAlert } from './InlineAlert';

export function OfflineAlert(props: { title?: string; message: string }): ReactNode {
  return <InlineAlert tone="warning" icon={WifiOff} {...props} />;
}
