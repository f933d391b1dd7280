import { DEV_SETTING_KEYS } from '../../../dev/stand-ins/settings';

export const setDevSetting = (page, name, value) =>
  page.evaluate(([key, text]) => localStorage.setItem(key, text), [DEV_SETTING_KEYS[name], value]);

export const getScheduledReminders = (page) =>
  page.evaluate(
    (key) => JSON.parse(localStorage.getItem(key) ?? '[]'),
    DEV_SETTING_KEYS.scheduledReminders,
  );

/** Calls `method` on the IndexedDB store that backs the file stand-in. */
export const callFileStore = (page, method, ...args) =>
  page.evaluate(
    ([methodName, methodArgs]) =>
      new Promise((resolve) => {
        indexedDB.open('evenwater').onsuccess = ({ target }) => {
          const transaction = target.result.transaction('entries', 'readwrite');
          const request = transaction.objectStore('entries')[methodName](...methodArgs);
          transaction.oncomplete = () => resolve(request.result);
        };
      }),
    [method, args],
  );

export const setDiskFull = (page, isFull) =>
  page.evaluate((shouldFail) => {
    window.originalPut ??= IDBObjectStore.prototype.put;
    const throwQuotaError = () => {
      throw new DOMException('The disk is full.', 'QuotaExceededError');
    };
    IDBObjectStore.prototype.put = shouldFail ? throwQuotaError : window.originalPut;
  }, isFull);
