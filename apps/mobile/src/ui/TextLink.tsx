import type { ReactNode } from 'react';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Extends the 18-point line to a 44-point touch target. */
const HIT_SLOP = 13;

export function TextLink({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return (
    <Touchable role="link" label={label} onPress={onPress} hitSlop={HIT_SLOP}>
      <Text variant="captionStrong" color="$primaryText" textDecorationLine="underline">
        {label}
      </Text>
    </Touchable>
  );
}
