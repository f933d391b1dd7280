import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BrandMark } from '../ui/brand-mark';
import { Button, IconButton } from '../ui/button';
import { Card, Column } from '../ui/layout';
import { IconText } from '../ui/notice';
import { Screen } from '../ui/screen';
import { Heading, Text } from '../ui/text';

interface Props {
  onAddBody(): void;
  onOpenSettings(): void;
}

export function EmptyStartScreen({ onAddBody, onOpenSettings }: Props): ReactNode {
  return (
    <Screen
      header={
        <IconButton
          icon="settings"
          label="Settings"
          onPress={onOpenSettings}
          style={styles.settingsButton}
        />
      }
      footer={<Button label="Add water body" onPress={onAddBody} />}
    >
      <Column gap="xl" style={styles.content}>
        <Column gap="sm">
          <BrandMark />
          <Heading level={1} variant="display">
            Evenwater
          </Heading>
          <Text color="muted">
            Clear, safe water for your hot tub, pool, swim spa or cold plunge. No chemistry needed.
          </Text>
        </Column>
        <Card gap="lg">
          <IconText icon="droplet" text="Dip a test strip and tap in what it shows." />
          <IconText icon="shieldCheck" text="See at once whether you can get in." />
          <IconText
            icon="listChecks"
            text="Follow exact doses, in the right order, sized for your water."
          />
        </Card>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  settingsButton: { alignSelf: 'flex-end' },
  content: { flexGrow: 1, justifyContent: 'center' },
});
