import { sendRequest } from '../httpClient';

/** @typedef {import('../generated/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['UserPhone']>} */
export const fetchUserPhone = () => sendRequest('get', '/me/phone');

export const deleteUserPhone = () => sendRequest('delete', '/me/phone');

export const placePhoneCodeCall = (phone) => sendRequest('post', '/me/phone/code-call', { data: { phone } });

/** @returns {Promise<Schemas['UserPhone']>} */
export const verifyUserPhone = (code) => sendRequest('post', '/me/phone/verify', { data: { code } });

/** @returns {Promise<Schemas['Line']>} */
export const fetchLine = () => sendRequest('get', '/me/line');

export const closeLine = () => sendRequest('delete', '/me/line');
