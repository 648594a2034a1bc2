import { sendRequest } from '../httpClient';

/** @typedef {import('../generated/schema').components['schemas']} Schemas */

/** @param {Schemas['SignUpInput']} data */
export const signUp = (data) => sendRequest('post', '/auth/sign-up', { data });

/** @returns {Promise<Schemas['Credentials']>} */
export const verifyEmail = (data) => sendRequest('post', '/auth/verify-email', { data });

/** @returns {Promise<Schemas['Credentials']>} */
export const signIn = (data) => sendRequest('post', '/auth/sign-in', { data });

export const requestPasswordReset = (data) => sendRequest('post', '/auth/password-reset', { data });

/** @returns {Promise<Schemas['Credentials']>} */
export const resetPassword = (data) => sendRequest('post', '/auth/password-reset/confirm', { data });

export const revokeToken = () => sendRequest('post', '/auth/sign-out');
