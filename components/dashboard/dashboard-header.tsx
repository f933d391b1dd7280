import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { summarizeBody } from '../../services/wording/body';
import type { WaterBody } from '../../types/body';
import { BodyList, type BodyListProps } from '../body/body-list';
import { IconButton } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { Icon } from '../ui/icon';
import { Column, Row } from '../ui/layout';
import { Heading, Text } from '../ui/text';
import { SPACING } from '../ui/theme';
import { Touchable } from '../ui/touchable';

function BodySwitcher({
  children,
  ...listProps
}: BodyListProps & { name: string; children: ReactNode }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const closeBefore =
    <Args extends unknown[]>(callback: (...args: Args) => void) =>
    (...args: Args): void => {
      setIsOpen(false);
      callback(...args);
    };
  return (
    <>
      <Touchable label={`${listProps.name}. Switch water body`} onPress={() => setIsOpen(true)}>
        <Row>
          {children}
          <Icon name="chevronDown" />
        </Row>
      </Touchable>
      {isOpen && (
        <Dialog title="Water bodies" onClose={() => setIsOpen(false)}>
          <BodyList
            {...listProps}
            onSelectBody={closeBefore(listProps.onSelectBody)}
            onOpenHistory={closeBefore(listProps.onOpenHistory)}
            onAddBody={closeBefore(listProps.onAddBody)}
          />
        </Dialog>
      )}
    </>
  );
}

interface Props {
  body: WaterBody;
  /** Omitted when the list is already visible in the sidebar. */
  bodyList?: BodyListProps;
  onOpenSettings(): void;
}

export function DashboardHeader({ body, bodyList, onOpenSettings }: Props): ReactNode {
  const title = (
    <Heading level={1} variant="display">
      {body.name}
    </Heading>
  );
  return (
    <Column style={styles.header}>
      {' '}
      <Row>
        <Column fill>
          {bodyList ? (
            <BodySwitcher name={body.name} {...bodyList}>
              {title}
            </BodySwitcher>
          ) : (
            title
          )}
        </Column>
        <IconButton
          icon="settings"
          label="Settings"
          onPress={onOpenSettings}
          style={styles.settingsButton}
        />
      </Row>
      <Text variant="caption" color="muted">
        {summarizeBody(body)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.sm },
  settingsButton: { marginRight: -SPACING.sm },
});
