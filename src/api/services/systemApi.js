import { sendRequest } from '../httpClient';

export const checkHealth = () => sendRequest('get', '/health');

/** @returns {Promise<import('../generated/schema').components['schemas']['Capabilities']>} */
export const fetchCapabilities = () => sendRequest('get', '/capabilities');
