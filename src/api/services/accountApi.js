import { sendRequest } from '../httpClient';

/** @typedef {import('../generated/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['User']>} */
export const fetchUser = () => sendRequest('get', '/me');

/** @returns {Promise<Schemas['User']>} */
export const updateProfile = (data) => sendRequest('patch', '/me', { data });

/** @param {Schemas['PasswordChangeInput']} data */
export const changePassword = (data) => sendRequest('put', '/me/password', { data });

/** @param {Schemas['AccountDeletionInput']} data */
export const deleteAccount = (data) => sendRequest('post', '/me/deletion', { data });
