import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Column } from './layout';
import { Screen } from './screen';
import { Heading, Text } from './text';
import { RADIUS, SPACING, useColors } from './theme';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  text: string;
  headingLevel?: 1 | 2;
}

export function EmptyState({ icon, title, text, headingLevel }: EmptyStateProps): ReactNode {
  return (
    <Column gap="md" style={styles.container}>
      <View style={[styles.badge, { backgroundColor: useColors().brandSurface }]}>
        <Icon name={icon} color="brand" size={32} />
      </View>
      <Heading level={headingLevel} variant="title" style={styles.text}>
        {title}
      </Heading>
      <Text color="muted" style={styles.text}>
        {text}
      </Text>
    </Column>
  );
}

interface MessageScreenProps extends EmptyStateProps {
  actionLabel: string;
  onAction(): void;
}

/** A full screen with one message and one action. */
export function MessageScreen({
  actionLabel,
  onAction,
  ...message
}: MessageScreenProps): ReactNode {
  return (
    <Screen footer={<Button label={actionLabel} onPress={onAction} />}>
      <EmptyState headingLevel={1} {...message} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.md,
  },
  badge: { padding: SPACING.lg, borderRadius: RADIUS.pill },
  text: { width: '100%', maxWidth: 340, textAlign: 'center' },
});
