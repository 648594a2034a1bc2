import addFormats from 'ajv-formats';
import Ajv from 'ajv/dist/2020';
import openApiDocument from '../server/openapi.json';

const ajv = addFormats(new Ajv({ strict: false, allErrors: true }));
ajv.addSchema({ $id: 'openapi', components: openApiDocument.components });

/** Returns the OpenAPI operation for a request, and the value of its path parameter. */
export function findOperation(method, url) {
  for (const [path, operations] of Object.entries(openApiDocument.paths)) {
    const match = new RegExp(`^${path.replace(/\{\w+\}/g, '([^/]+)')}$`).exec(url);
    if (match && operations[method]) return { operation: operations[method], id: match[1] };
  }
  throw new RangeError(`openapi.json has no operation for ${method} ${url}`);
}

function listViolations(label, description, value) {
  const schema = description?.content?.['application/json']?.schema;
  if (!schema) return [];
  const validate = ajv.getSchema(`openapi${schema.$ref}`);
  return validate(value) ? [] : [`${label}: ${ajv.errorsText(validate.errors)}`];
}

export function validateRequest({ operationId, requestBody }, body) {
  return listViolations(`${operationId} request`, requestBody, body);
}

export function validateResponse({ operationId, responses }, { status, data }) {
  return listViolations(`${operationId} response`, responses[status] ?? responses.default, data);
}
