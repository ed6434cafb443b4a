import { styled, View } from '@tamagui/core';

/** A row of a virtualised list. Consecutive rows together draw one card. */
export const CardRow = styled(View, {
  borderLeftWidth: 1,
  borderRightWidth: 1,
  borderBottomWidth: 1,
  borderColor: '$border',
  variants: {
    isFirst: { true: { borderTopWidth: 1, borderTopLeftRadius: '$card', borderTopRightRadius: '$card' } },
    isLast: { true: { borderBottomLeftRadius: '$card', borderBottomRightRadius: '$card' } },
  } as const,
});
