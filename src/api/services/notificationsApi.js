import { sendRequest } from '../httpClient';

/** @typedef {import('../generated/schema').components['schemas']} Schemas */

/** @param {Schemas['PushToken']} data */
export const savePushToken = (data) => sendRequest('put', '/me/push-token', { data });

export const deletePushToken = () => sendRequest('delete', '/me/push-token');

/** @returns {Promise<Schemas['NotificationSettings']>} */
export const fetchNotificationSettings = () => sendRequest('get', '/me/notification-settings');

/** @param {Schemas['NotificationSettingsPatch']} data */
export const updateNotificationSettings = (data) =>
  sendRequest('patch', '/me/notification-settings', { data });
