import { useEffect, type ReactNode } from 'react';
import { SettingsScreen } from '../components/settings/settings-screen';
import { goBack, goHome, openPage } from '../services/navigation';
import { useActions, useAppState, useServices } from '../stores/context';

export default function SettingsRoute(): ReactNode {
  const actions = useActions();
  const { appVersion, billing } = useServices();
  const settings = useAppState((state) => state.settings);
  const remindersAllowed = useAppState((state) => state.remindersAllowed);
  const price = useAppState((state) => state.proPrice);
  useEffect(() => void actions.loadProPrice(), [actions]);

  return (
    <SettingsScreen
      settings={settings}
      remindersAllowed={remindersAllowed}
      appVersion={appVersion}
      pro={{
        isOwned: settings.proOwned,
        sharesWithFamily: billing.sharesWithFamily,
        price,
        onBuy: actions.buyPro,
        onRestore: actions.restorePro,
        onRetry: () => void Promise.all([actions.loadProPrice(), actions.refreshPro()]),
      }}
      onChange={actions.changeSettings}
      onAllowReminders={actions.allowReminders}
      onOpenPage={openPage}
      onDeleteAll={async () => {
        if (await actions.deleteAllData()) goHome();
      }}
      onBack={goBack}
    />
  );
}
