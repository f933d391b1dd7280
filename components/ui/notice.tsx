import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon, type IconName } from './icon';
import { Card, Column, Row } from './layout';
import { Text } from './text';
import { useColors, type ColorName, type Tone } from './theme';
import { useAnnouncement } from './use-announcement';

interface NoticeProps {
  tone: Tone;
  icon: IconName;
  title?: string;
  text: string;
}

export function Notice({ tone, icon, title, text }: NoticeProps): ReactNode {
  return (
    <Card tone={tone} accessible>
      <Row gap="md" align="flex-start">
        <Icon name={icon} color={tone} />
        <Column fill gap="xs">
          {title && (
            <Text variant="label" color={tone}>
              {title}
            </Text>
          )}
          <Text>{text}</Text>
        </Column>
      </Row>
    </Card>
  );
}

interface IconTextProps {
  icon: IconName;
  text: string;
  color?: ColorName;
}

export function IconText({ icon, text, color }: IconTextProps): ReactNode {
  return (
    <Row align="flex-start">
      <Icon name={icon} color={color ?? 'brand'} />
      <Text color={color}>{text}</Text>
    </Row>
  );
}

/** An inline error or outcome, announced to the screen reader. */
export function AlertText({
  icon = 'triangleAlert',
  color = 'urgent',
  text,
}: Partial<IconTextProps>): ReactNode {
  useAnnouncement(text);
  if (!text) return null;
  return (
    <Column role="alert">
      <IconText icon={icon} color={color} text={text} />
    </Column>
  );
}

export function LoadingText({ text }: { text: string }): ReactNode {
  return (
    <Row>
      <ActivityIndicator color={useColors().brand} accessibilityLabel="Loading" />
      <Text color="muted">{text}</Text>
    </Row>
  );
}
