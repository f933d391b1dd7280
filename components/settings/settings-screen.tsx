import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { UNIT_SYSTEMS, type UnitSystem } from '../../types/dose-step';
import type { Preferences, Settings } from '../../types/records';
import { Button } from '../ui/button';
import { ChoiceGroup } from '../ui/choice-group';
import { ConfirmDialog } from '../ui/dialog';
import { Card, Divider } from '../ui/layout';
import { ListCard, ListRow } from '../ui/list';
import { IconText } from '../ui/notice';
import { Screen, ScreenHeader } from '../ui/screen';
import { SwitchRow } from '../ui/switch-row';
import { Text } from '../ui/text';
import { useDialog } from '../ui/use-dialog';
import { ProCard, type ProCardProps } from './pro-card';

const UNIT_SYSTEM_NAMES: Record<UnitSystem, string> = {
  us: 'US (tsp, oz, lb)',
  metric: 'Metric (g, mL)',
};

interface Props {
  settings: Settings;
  remindersAllowed: boolean;
  appVersion: string;
  pro: ProCardProps;
  onChange(changes: Partial<Preferences>): void;
  onAllowReminders(): void;
  onOpenPage(page: 'privacy' | 'safety'): void;
  onDeleteAll(): void;
  onBack(): void;
}

export function SettingsScreen(props: Props): ReactNode {
  const {
    settings,
    remindersAllowed,
    appVersion,
    pro,
    onChange,
    onAllowReminders,
    onOpenPage,
    onDeleteAll,
    onBack,
  } = props;
  const deleteDialog = useDialog();
  return (
    <Screen header={<ScreenHeader title="Settings" onBack={onBack} />}>
      <ProCard {...pro} />
      <Card>
        <ChoiceGroup
          label="Dose units"
          hint="For new plans. A plan you already have keeps its amounts."
          options={UNIT_SYSTEMS}
          getOptionName={(units) => UNIT_SYSTEM_NAMES[units]}
          value={settings.units}
          onChange={(units) => onChange({ units })}
        />
        <Divider />
        <SwitchRow
          label="Drain reminders"
          hint="One notification on the morning that a drain is due."
          value={settings.remindersOn}
          onChange={(remindersOn) => onChange({ remindersOn })}
        />
        {settings.remindersOn && !remindersAllowed && (
          <>
            <IconText
              icon="bellOff"
              color="muted"
              text="Notifications are not allowed, so due dates show only in the app."
            />
            <Button variant="secondary" label="Allow notifications" onPress={onAllowReminders} />
          </>
        )}
        <Divider />
        <SwitchRow
          label="AI advice and trends"
          hint="When this is off, both are hidden and no readings leave this device."
          value={settings.aiEnabled}
          onChange={(aiEnabled) => onChange({ aiEnabled })}
        />
      </Card>
      <ListCard>
        <ListRow icon="hardHat" title="Safe handling" onPress={() => onOpenPage('safety')} />
        <ListRow icon="shieldCheck" title="Privacy" onPress={() => onOpenPage('privacy')} />
      </ListCard>
      <Button
        variant="destructive"
        icon="trash"
        label="Delete all data"
        onPress={deleteDialog.open}
      />
      <Text variant="caption" color="muted" style={styles.version}>
        Evenwater {appVersion}
      </Text>
      {deleteDialog.isOpen && (
        <ConfirmDialog
          title="Delete all data?"
          message="Every water body, test, drain, reminder and setting on this device will be gone for good. A Pro purchase stays with your store account."
          confirmLabel="Delete everything"
          isDestructive
          onConfirm={onDeleteAll}
          onClose={deleteDialog.close}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ version: { textAlign: 'center' } });
