import fs from 'node:fs';

import { addDays } from 'date-fns';
import { load } from 'js-yaml';

const OPENAPI_PATH = require.resolve('../../server/openapi.yaml');

export const EXAMPLE_ID = '00000000-0000-4000-8000-000000000001';

const EXAMPLES_BY_FORMAT = {
  date: '1995-05-04',
  'date-time': addDays(new Date(), 3).toISOString(),
  email: 'ana@example.com',
  uri: 'https://example.com/page',
  uuid: EXAMPLE_ID,
};
const EXAMPLES_BY_TYPE = {
  boolean: false,
  integer: 3,
  number: 3,
  string: 'Example',
};

function createExample(schema, components, valuesByName) {
  const createChild = child => createExample(child, components, valuesByName);
  if (schema.$ref) {
    return createChild(components[schema.$ref.split('/').at(-1)]);
  }
  const [variant] = schema.allOf ?? schema.oneOf ?? [];
  if (variant) {
    return createChild(variant);
  }
  if (schema.enum) {
    return schema.enum[0];
  }
  const [type] = [schema.type].flat();
  if (type === 'array') {
    return [createChild(schema.items)];
  }
  if (type === 'object') {
    const entries = Object.entries(schema.properties ?? {}).map(
      ([name, child]) => [
        name,
        name in valuesByName ? valuesByName[name] : createChild(child),
      ],
    );
    return Object.fromEntries(entries);
  }
  return EXAMPLES_BY_FORMAT[schema.format] ?? EXAMPLES_BY_TYPE[type];
}

/**
 * Returns `mockApi` routes that answer each GET operation of the OpenAPI file with an example.
 * `valuesByName` replaces every property of that name, at any depth.
 */
export function createSchemaResponses(valuesByName) {
  const { paths, components } = load(fs.readFileSync(OPENAPI_PATH, 'utf8'));
  const responses = {};
  for (const [template, operations] of Object.entries(paths)) {
    const schema =
      operations.get?.responses[200]?.content?.['application/json']?.schema;
    if (schema) {
      const route = `GET ${template.replace(/{(\w+)}/g, ':$1')}`;
      responses[route] = createExample(
        schema,
        components.schemas,
        valuesByName,
      );
    }
  }
  return responses;
}
