import { mkdir, readFile, writeFile } from 'node:fs/promises';
import generateTypes, { astToString } from 'openapi-typescript';

const DOCUMENT_URL = new URL('../server/openapi.json', import.meta.url);
const OUTPUT_DIRECTORY_URL = new URL('../src/api/generated/', import.meta.url);
const LIMIT_KEYWORDS = ['minLength', 'maxLength', 'minimum', 'maximum', 'maxItems', 'format', 'pattern'];

/** Returns the validation keywords of each property of `schema` that has any. */
function extractFieldLimits(schema) {
  const entries = Object.entries(schema.properties ?? {}).map(([fieldName, property]) => {
    const keywords = Object.entries(property).filter(([keyword]) => LIMIT_KEYWORDS.includes(keyword));
    const isRequired = schema.required?.includes(fieldName);
    return [fieldName, Object.fromEntries(isRequired ? [['isRequired', true], ...keywords] : keywords)];
  });
  return Object.fromEntries(entries.filter(([, limits]) => Object.keys(limits).length > 0));
}

const document = JSON.parse(await readFile(DOCUMENT_URL, 'utf8'));
const requestSchemas = Object.entries(document.components.schemas).filter(([name]) =>
  /(Input|Patch|Request)$/.test(name),
);
const limits = {
  ...document.info['x-limits'],
  fields: Object.fromEntries(requestSchemas.map(([name, schema]) => [name, extractFieldLimits(schema)])),
};

await mkdir(OUTPUT_DIRECTORY_URL, { recursive: true });
await writeFile(new URL('limits.json', OUTPUT_DIRECTORY_URL), `${JSON.stringify(limits, null, 2)}\n`);
await writeFile(
  new URL('schema.d.ts', OUTPUT_DIRECTORY_URL),
  `// Generated from server/openapi.json by \`npm run generate:api\`.\n\n${astToString(await generateTypes(document))}`,
);
