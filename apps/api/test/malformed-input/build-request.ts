import { PATH_PARAMETER_PATTERN, type Field, type Route } from './routes';

export interface FieldValue extends Field {
  value: unknown;
}

export interface RouteInput extends Route {
  fields: FieldValue[];
}

function encodeUrlValue(value: unknown) {
  const text = typeof value === 'string' ? value : (JSON.stringify(value) ?? '');
  return encodeURIComponent(Buffer.from(text).toString());
}

/** Omits a query or body field whose value is `undefined`, and repeats a query parameter whose value is an array. */
export function buildRequest({ method, url, fields }: RouteInput) {
  function listEntries(location: Field['location']) {
    return fields
      .filter((field) => field.location === location)
      .map(({ name, value }) => [name, value] as const);
  }

  const pathValues = Object.fromEntries(listEntries('path'));
  const path = url.replace(PATH_PARAMETER_PATTERN, (_, name) => encodeUrlValue(pathValues[name]));
  const query = listEntries('query')
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) => [value].flat().map((item) => `${name}=${encodeUrlValue(item)}`));
  const bodyEntries = listEntries('body');
  const payload = bodyEntries.length > 0 ? Object.fromEntries(bodyEntries) : undefined;
  return { method, url: `${path}?${query.join('&')}`, payload };
}

export function replaceFieldValue(input: RouteInput, replacedField: FieldValue, value: unknown): RouteInput {
  return {
    ...input,
    fields: input.fields.map((field) => (field === replacedField ? { ...field, value } : field)),
  };
}
