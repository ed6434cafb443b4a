// JavaScript, because a worker thread loads this file directly in development, in tests and in production.
import { XMLParser } from 'fast-xml-parser';
import { SyntaxValidator } from 'fast-xml-validator';

/**
 * Returns `null` when `content` is not well-formed. Each of `repeatedElements` is an array, even when it occurs once.
 *
 * @param {{ content: string, repeatedElements: string[] }} task
 * @returns {unknown}
 */
export default function parseXml({ content, repeatedElements }) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    removeNSPrefix: true,
    parseTagValue: false,
    isArray: (elementName) => repeatedElements.includes(elementName),
  });
  try {
    SyntaxValidator.validate(content);
    return parser.parse(content);
  } catch {
    // The error is dropped because its message can quote the file, which contains IBANs.
    return null;
  }
}
