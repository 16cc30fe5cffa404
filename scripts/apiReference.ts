import { z } from 'zod';

import { ACCESS_ROLES, type Endpoint } from '@contract/endpoint';
import { ENDPOINTS } from '@contract/endpoints';
import { REFUSALS } from '@contract/refusals';

type JsonSchema = z.core.JSONSchema.JSONSchema;

/** `{ a, b?: [{ c }] }`: the field names, with the values of enumerations. */
function describeShape(schema: JsonSchema): string {
  if (schema.anyOf) return schema.anyOf.map(describeShape).find(Boolean) ?? '';
  if (schema.enum && schema.enum.length <= 6) return schema.enum.join(' | ');
  if (schema.type === 'array') return `[${describeShape(schema.items as JsonSchema)}]`;
  if (!schema.properties) return '';

  const fields = Object.entries(schema.properties).map(([name, field]) => {
    const shape = describeShape(field as JsonSchema);
    return `${name}${schema.required?.includes(name) ? '' : '?'}${shape && `: ${shape}`}`;
  });
  return fields.length > 0 ? `{ ${fields.join(', ')} }` : '{}';
}

function describeEndpoint({
  method,
  path,
  access,
  summary,
  input,
  output,
  refusals,
  idempotent,
  upload,
}: Endpoint): string {
  const facts = [
    `Who: ${access === 'public' ? 'anyone' : ACCESS_ROLES[access].join(', ')}`,
    `Input: \`${describeShape(z.toJSONSchema(input, { io: 'input' }))}\`${upload ? `, multipart with the file in \`${upload.field}\`` : ''}`,
    `Output: \`${typeof output === 'string' ? output : describeShape(z.toJSONSchema(output))}\``,
    refusals && `Refusals: ${refusals.map((code) => `\`${code}\``).join(', ')}`,
    idempotent && 'Takes an `Idempotency-Key`',
  ];
  return `### ${method} ${path}\n\n${summary}\n\n${facts.flatMap((fact) => (fact ? `- ${fact}\n` : [])).join('')}`;
}

export function renderApiReference(): string {
  const endpoints = Object.values<Endpoint>(ENDPOINTS).sort((first, second) =>
    first.path.localeCompare(second.path, 'en'),
  );
  const refusalLines = Object.entries(REFUSALS).map(
    ([code, [status, message]]) => `- \`${code}\` (${status}): ${message}\n`,
  );
  return [
    '# API reference\n',
    '`npm run docs:api` writes this page from `contract/`. The conventions and limits are in [api.md](api.md).\n',
    '## Endpoints\n',
    ...endpoints.map(describeEndpoint),
    '## Refusal codes\n',
    refusalLines.join(''),
  ].join('\n');
}

if (require.main === module) process.stdout.write(renderApiReference());
