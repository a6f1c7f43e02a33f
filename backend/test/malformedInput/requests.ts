import type { Route } from '@afterglow/contract/core';
import fc from 'fast-check';
import { z } from 'zod';
import {
  BASIC_MALFORMED_VALUES,
  listMalformedCursors,
  MALFORMED_NUMBERS,
  MALFORMED_VALUES,
} from './malformedValues';

const REQUEST_PARTS = ['params', 'query', 'body'];
const REAL_ID_COUNT = 3;

interface Field {
  part: string;
  name: string;
  schema: z.core.JSONSchema.JSONSchema;
  isRequired: boolean;
}

function toJsonSchema(schema: z.ZodType = z.object({})) {
  return z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
}

/** Returns one list of fields for each variant of the route's body. */
function listFieldsByVariant(route: Route): Field[][] {
  const [params, query, body] = REQUEST_PARTS.map(part => toJsonSchema(route[part]));
  return (body.oneOf ?? body.anyOf ?? [body]).map(bodyVariant =>
    [params, query, bodyVariant].flatMap(({ properties = {}, required = [] }, partIndex) =>
      Object.entries(properties).map(([name, schema]) => ({
        part: REQUEST_PARTS[partIndex],
        name,
        schema: schema.anyOf?.[0] ?? schema,
        isRequired: required.includes(name),
      })),
    ),
  );
}

function createValidArbitrary(schema): fc.Arbitrary<unknown> {
  if ('const' in schema) return fc.constant(schema.const);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.type === 'array') return fc.tuple(createValidArbitrary(schema.items));
  if (schema.type === 'boolean') return fc.boolean();
  if (schema.type === 'integer') return fc.constant(1);
  if (schema.format === 'uuid') return fc.uuid({ version: 4 });
  if (schema.format === 'date-time') return fc.constant('2020-01-01T00:00:00.000Z');
  return fc.stringMatching(/^[a-z]{12}$/);
}

function createFieldArbitrary(route: Route, { part, name, schema }: Field, fixture) {
  const { idsByCollection, valuesByField } = fixture;
  if (part === 'params' && name === 'id') {
    const [, collection] = /([^/]+)\/:id/.exec(route.path);
    return fc.constant(idsByCollection[collection] ?? valuesByField.userId);
  }
  return name in valuesByField ? fc.constant(valuesByField[name]) : createValidArbitrary(schema);
}

function listMalformedValues(schema, realIds: string[]): unknown[] {
  if (schema.format === 'uuid') return [...BASIC_MALFORMED_VALUES, ...realIds];
  if (schema.enum || 'const' in schema || schema.type === 'boolean') return BASIC_MALFORMED_VALUES;
  if (schema.type === 'integer') return MALFORMED_NUMBERS;
  if (schema.type !== 'array') return MALFORMED_VALUES;
  const items = listMalformedValues(schema.items, realIds);
  return [...BASIC_MALFORMED_VALUES, [], ...items.flatMap(item => [[item, item], [item]])];
}

/**
 * Each request is valid but for one field, so that a value which passes validation reaches the
 * service and its SQL. A uuid field also receives ids of other kinds of record.
 */
export function generateRequests(route: Route, fixture, { seed, validCursor }) {
  const allIds = [
    ...new Set(Object.values(fixture.idsByCollection)),
    fixture.valuesByField.userId,
    fixture.member.id,
  ];
  const realIds = fc.sample(fc.constantFrom(...allIds), { seed, numRuns: REAL_ID_COUNT });
  const listValues = ({ name, schema }: Field) =>
    name === 'cursor'
      ? [...BASIC_MALFORMED_VALUES, ...listMalformedCursors(validCursor)]
      : listMalformedValues(schema, realIds);

  return listFieldsByVariant(route).flatMap(fields => {
    const mutations = fields.flatMap(field => listValues(field).map(value => ({ field, value })));
    const requests = sampleValidRequests(route, fields, fixture, seed, mutations.length + 1);
    mutations.forEach(
      ({ field, value }, index) => (requests[index][field.part][field.name] = value),
    );
    if (!route.body) return requests;
    return [...requests, ...BASIC_MALFORMED_VALUES.map(body => ({ ...requests.at(-1), body }))];
  });
}

export function generateValidRequest(route: Route, fixture, seed: number) {
  return sampleValidRequests(route, listFieldsByVariant(route)[0], fixture, seed, 1)[0];
}

function sampleValidRequests(route: Route, fields: Field[], fixture, seed, requestCount: number) {
  const createPartArbitrary = (part: string) =>
    fc.record(
      Object.fromEntries(
        fields
          .filter(field => field.part === part && field.isRequired)
          .map(field => [field.name, createFieldArbitrary(route, field, fixture)]),
      ),
    );
  const requestArbitrary = fc.record(
    Object.fromEntries(REQUEST_PARTS.map(part => [part, createPartArbitrary(part)])),
  );
  return fc.sample(requestArbitrary, { seed, numRuns: requestCount, unbiased: true });
}
