import {
  endpoints,
  type Endpoint,
  type EndpointName,
} from '@clinical-record/contract';
import type { z } from 'zod';
import { sampleFiles } from './busy-practice.ts';

type Schema = z.core.JSONSchema.JSONSchema;

interface Operation {
  operationId?: EndpointName;
  parameters?: {
    name: string;
    in: string;
    required: boolean;
    schema: Schema;
  }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

type Ids = Record<string, string>;

const FORMATS: Ids = {
  date: '2020-01-01',
  'date-time': '2020-01-01T00:00:00Z',
};

/** A value that the schema accepts, with its optional fields if `full`. */
function exampleOf(
  schema: Schema,
  name: string,
  ids: Ids,
  full: boolean,
): unknown {
  const inner = (each: unknown, field = name) =>
    exampleOf(each as Schema, field, ids, full);
  const choice = (schema.anyOf ?? schema.oneOf)?.[0];
  if (choice) return inner(choice);
  if (schema.enum ?? schema.const) return schema.enum?.[0] ?? schema.const;
  if (schema.format === 'uuid') return ids[name] ?? crypto.randomUUID();
  if (/email$/i.test(name)) return `${crypto.randomUUID()}@example.org`;
  switch (schema.type) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {})
          .filter(([field]) => full || schema.required?.includes(field))
          .map(([field, each]) => [field, inner(each, field)]),
      );
    case 'array':
      return [inner(schema.items)];
    case 'string':
      return FORMATS[schema.format ?? ''] ?? 'x'.repeat(schema.minLength ?? 1);
    case 'boolean':
      return true;
    default:
      return Math.max(schema.minimum ?? 1, 1);
  }
}

function requestFor(
  path: string,
  operation: Operation,
  ids: Ids,
  full: boolean,
) {
  const named = {
    id: ids[path.split('/')[1]!]!,
    patientId: ids.patients!,
    entryId: ids.entries!,
    recordingId: ids.recordings!,
    assignedTo: ids.team!,
  };
  const parameters = (place: string) =>
    Object.fromEntries(
      (operation.parameters ?? [])
        .filter((each) => each.in === place && (full || each.required))
        .map(({ name, schema }) => [
          name,
          exampleOf(schema, name, named, full),
        ]),
    );
  const content = (type: string) => {
    const schema = operation.requestBody?.content[type]?.schema;
    return schema && (exampleOf(schema, '', named, full) as object);
  };
  const upload = content('multipart/form-data');
  const { file: _, ...form } = (upload ?? {}) as { file?: unknown };
  return {
    params: parameters('path'),
    query: parameters('query'),
    body: content('application/json'),
    form: upload && form,
    file: sampleFiles[operation.operationId as keyof typeof sampleFiles],
  };
}

/** Each operation of the served OpenAPI document, with a valid request about `ids`. */
export async function listOperations(url: string, ids: Ids) {
  const response = await fetch(`${url}/openapi.json`);
  const { paths } = (await response.json()) as {
    paths: Record<string, Record<string, Operation>>;
  };
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.values(methods).map((operation) => ({
      ...(endpoints[operation.operationId!] as Endpoint | undefined),
      name: operation.operationId ?? path,
      request: requestFor(path, operation, ids, false),
      fullRequest: requestFor(path, operation, ids, true),
    })),
  );
}
