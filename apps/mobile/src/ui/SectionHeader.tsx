import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { Row } from './Row';
import { SectionLabel } from './SectionLabel';
import { TextLink } from './TextLink';

interface SectionHeaderProps {
  title: string;
  action: { label: string; onPress: () => void };
}

/** A section label with a link at the end of its row. */
export function SectionHeader({ title, action }: SectionHeaderProps): ReactNode {
  return (
    <Row gap="$md">
      <View flex={1}>
        <SectionLabel>{title}</SectionLabel>
      </View>
      <TextLink {...action} />
    </Row>
  );
}
