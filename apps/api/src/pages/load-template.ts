import Handlebars from 'handlebars';
import { readFileSync } from 'node:fs';
import { resolveResourcePath } from '../resource-path';

/** Compiles `templates/<name>.hbs`. In a template, `{{value}}` is escaped and `{{{value}}}` is not. */
export function loadTemplate<Values>(name: string): (values: Values) => string {
  return Handlebars.compile<Values>(readFileSync(resolveResourcePath(`templates/${name}.hbs`), 'utf8'));
}
