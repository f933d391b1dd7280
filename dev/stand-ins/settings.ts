/** The `localStorage` keys that control the stand-ins. `docs/architecture.md` lists their values. */
export const DEV_SETTING_KEYS = {
  proOwned: 'dev.proOwned',
  purchaseOutcome: 'dev.purchaseOutcome',
  notificationPermission: 'dev.notificationPermission',
  scheduledReminders: 'dev.scheduledReminders',
};

/** The token of the dev purchase. Only the dev backend accepts it. */
export const DEV_TOKEN = 'dev-pro-purchase';
