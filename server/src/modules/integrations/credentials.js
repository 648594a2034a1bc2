import { CrmError } from '../../adapters/crm/CrmError.js';

const getScope = ({ campaignId, system }) => `${campaignId}:${system}`;

export function encryptCredentials({ adapters }, integration, credentials) {
  return adapters.crm.encryptCredentials(credentials, getScope(integration));
}

/** Returns the CRM client for the row `integration`. A key that cannot be decrypted must be entered again. */
export function createIntegrationClient({ adapters }, integration, options) {
  if (!adapters.crm) throw new CrmError('internal_error', 'CRM_ENCRYPTION_KEY is not set');
  const credentials = adapters.crm.decryptCredentials(
    integration.encryptedCredentials,
    getScope(integration),
  );
  if (!credentials)
    throw new CrmError('key_rejected', `cannot decrypt the key of integration ${integration.id}`);
  return adapters.crm.createClient(integration.system, credentials, options);
}
