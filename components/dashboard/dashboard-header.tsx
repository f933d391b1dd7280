import type { ReactNode } from 'react';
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
import { useDialog } from '../ui/use-dialog';

function BodySwitcher({
  children,
  ...listProps
}: BodyListProps & { name: string; children: ReactNode }): ReactNode {
  const dialog = useDialog();
  return (
    <>
      <Touchable label={`${listProps.name}. Switch water body`} onPress={dialog.open}>
        <Row>
          {children}
          <Icon name="chevronDown" />
        </Row>
      </Touchable>
      {dialog.isOpen && (
        <Dialog title="Water bodies" onClose={dialog.close}>
          <BodyList
            {...listProps}
            onSelectBody={dialog.closeBefore(listProps.onSelectBody)}
            onOpenHistory={dialog.closeBefore(listProps.onOpenHistory)}
            onAddBody={dialog.closeBefore(listProps.onAddBody)}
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
