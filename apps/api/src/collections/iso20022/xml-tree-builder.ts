import assert from 'node:assert';
import type { z } from 'zod';
import { assertEntryLimit, createInvalidElementError, createInvalidFileError } from './bank-file-errors';

// These bound the tree's memory, and are far above what a bank's file contains.
const MAX_ELEMENT_DEPTH = 100;
const MAX_DESCENDANT_COUNT = 5000;
const MAX_TEXT_LENGTH = 100_000;

/** The value of an element that occurs twice where a list is not expected. No schema accepts it. */
const UNEXPECTED_REPETITION = Symbol('unexpected repetition');

/** Schemas by element name. */
export type ElementSchemas = ReadonlyMap<string, z.ZodType>;

interface OpenElement {
  name: string;
  text: string;
  /** The attributes and the closed children. */
  properties: Record<string, unknown> | undefined;
  /** The number of values in `properties`, at any depth. A list counts as one. */
  descendantCount: number;
}

function assertWithinLimit(count: number, maxCount: number, unit: string): void {
  if (count <= maxCount) return;
  throw createInvalidFileError(`The file has more than ${maxCount.toLocaleString('en')} ${unit}.`);
}

function createElement(name: string): OpenElement {
  return { name, text: '', properties: undefined, descendantCount: 0 };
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
  private element = createElement('');
  private readonly ancestors: OpenElement[] = [];
  private readonly listItemCountsByName = new Map<string, number>();

  constructor(private readonly repeatedElementSchemas: ElementSchemas) {}

  openElement(qualifiedName: string): void {
    this.ancestors.push(this.element);
    assertWithinLimit(this.ancestors.length, MAX_ELEMENT_DEPTH, 'levels of elements');
    this.element = createElement(qualifiedName.slice(qualifiedName.indexOf(':') + 1));
  }

  setAttribute(name: string, value: string): void {
    this.setProperty(`@${name}`, value);
  }

  appendText(text: string): void {
    // Skips the indentation between children.
    if (this.element.text || text.trim()) this.element.text += text;
    assertWithinLimit(this.element.text.length, MAX_TEXT_LENGTH, 'characters in one element');
  }

  closeElement(): void {
    const { name, descendantCount } = this.element;
    const value = getElementValue(this.element);
    const result = this.repeatedElementSchemas.get(name)?.safeParse(value);
    if (result?.error) throw createInvalidElementError(result.error, this.getPath());

    const parent = this.ancestors.pop();
    assert(parent, 'closeElement was called with no open element');
    this.element = parent;
    if (result) this.appendListItem(name, result.data);
    else this.setProperty(name, value, descendantCount);
  }

  /** Returns `undefined` when no root element has closed. */
  getTree(): unknown {
    return this.element.properties;
  }

  private setProperty(name: string, value: unknown, descendantCount = 0): void {
    const properties = (this.element.properties ??= {});
    if (Object.hasOwn(properties, name)) {
      properties[name] = UNEXPECTED_REPETITION;
      return;
    }

    properties[name] = value;
    this.element.descendantCount += 1 + descendantCount;
    assertWithinLimit(this.element.descendantCount, MAX_DESCENDANT_COUNT, 'different elements');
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
