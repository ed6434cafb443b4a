import { View } from '@tamagui/core';
import SquareParking from 'lucide-react-native/icons/square-parking';
import type { ReactNode } from 'react';
import { CarParkMarker } from '../../ui/CarParkMarker';
import { useIsNarrow } from '../../ui/theme/use-is-narrow';

export function NamedPin({ name }: { name: string }): ReactNode {
  // On a narrow screen, the name would run under the buttons that float over the map.
  const text = useIsNarrow() ? undefined : name;

  return (
    <View accessible role="img" aria-label={name}>
      <CarParkMarker icon={SquareParking} text={text} variant="selected" />
    </View>
  );
}
