import { styled, View } from '@tamagui/core';

export const Row = styled(View, { flexDirection: 'row', alignItems: 'center' });
