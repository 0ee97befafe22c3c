import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { Card, Row, Stack } from './layout';
import { Hint, Text } from './Text';

interface Props {
  title: string;
  detail: string;
  onPress(): void;
  children?: ReactNode;
}

/** A card that leads to another screen. */
export function LinkRow({ title, detail, onPress, children }: Props) {
  return (
    <Card onPress={onPress}>
      <Row>
        <Stack grows>
          <Text preset="strong">{title}</Text>
          <Hint>{detail}</Hint>
        </Stack>
        {children}
        <Icon name="next" color="muted" />
      </Row>
    </Card>
  );
}
