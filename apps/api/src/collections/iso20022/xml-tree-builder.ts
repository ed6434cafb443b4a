import assert from 'node:assert';
import type { z } from 'zod';
import { assertEntryLimit, createInvalidElementError, createInvalidFileError } from './bank-file-errors';

const MAX_ELEMENT_DEPTH = 100;

/** The value of an element that occurs twice where a list is not expected. No schema accepts it. */
const UNEXPECTED_REPETITION = Symbol('unexpected repetition');

/** Schemas by element name. */
export type ElementSchemas = ReadonlyMap<string, z.ZodType>;

interface OpenElement {
  name: string;
  text: string;
  /** The attributes and the closed children. */
  properties: Record<string, unknown> | undefined;
}

function getElementValue({ text, properties }: OpenElement): unknown {
  const trimmedText = text.trim();
  if (!properties) return trimmedText;
  return trimmedText ? { '#text': trimmedText, ...properties } : properties;
}

/**
 * Builds a tree from a parser's events. An element is its text, or else an object of its children, `@attributes` and
 * `#text`. An element of `repeatedElementSchemas` is an array of its schema's outputs. The schema runs as soon as the
 * element closes, so the tree holds only the values that the schemas keep.
 */
export class XmlTreeBuilder {
  private element: OpenElement = { name: '', text: '', properties: undefined };
  private readonly ancestors: OpenElement[] = [];
  private readonly listItemCountsByName = new Map<string, number>();

  constructor(private readonly repeatedElementSchemas: ElementSchemas) {}

  openElement(qualifiedName: string, attributes: Record<string, unknown>): void {
    if (this.ancestors.length === MAX_ELEMENT_DEPTH) {
      throw createInvalidFileError(`The file has more than ${MAX_ELEMENT_DEPTH} levels of elements.`);
    }
    this.ancestors.push(this.element);
    this.element = {
      name: qualifiedName.slice(qualifiedName.indexOf(':') + 1),
      text: '',
      properties: undefined,
    };
    for (const name in attributes) this.setProperty(`@${name}`, attributes[name]);
  }

  appendText(text: string): void {
    // Skips the indentation between children.
    if (this.element.text || text.trim()) this.element.text += text;
  }

  closeElement(): void {
    const { name } = this.element;
    const value = getElementValue(this.element);
    const result = this.repeatedElementSchemas.get(name)?.safeParse(value);
    if (result?.error) throw createInvalidElementError(result.error, this.getPath());

    const parent = this.ancestors.pop();
    assert(parent, 'closeElement was called with no open element');
    this.element = parent;
    if (result) this.appendListItem(name, result.data);
    else this.setProperty(name, value);
  }

  /** Returns `undefined` when no root element has closed. */
  getTree(): unknown {
    return this.element.properties;
  }

  private setProperty(name: string, value: unknown): void {
    const properties = (this.element.properties ??= {});
    properties[name] = Object.hasOwn(properties, name) ? UNEXPECTED_REPETITION : value;
  }

  private appendListItem(name: string, item: unknown): void {
    const itemCount = (this.listItemCountsByName.get(name) ?? 0) + 1;
    assertEntryLimit(itemCount);
    this.listItemCountsByName.set(name, itemCount);

    const list = this.element.properties?.[name];
    if (Array.isArray(list)) list.push(item);
    else this.setProperty(name, [item]);
  }

  private getPath(): PropertyKey[] {
    return this.ancestors.flatMap((parent, index) => {
      const { name } = this.ancestors[index + 1] ?? this.element;
      if (!this.repeatedElementSchemas.has(name)) return [name];
      const siblings = parent.properties?.[name];
      return [name, Array.isArray(siblings) ? siblings.length : 0];
    });
  }
}
