import sax from 'sax';
import { createInvalidFileError } from './bank-file-errors';
import { XmlTreeBuilder, type ElementSchemas } from './xml-tree-builder';

function rejectDoctype(): never {
  throw createInvalidFileError('The file has a DOCTYPE, which a bank file must not have.');
}

/** The parser's own message is dropped because it can quote the file, which contains IBANs. */
function rejectMalformedXml(): never {
  throw createInvalidFileError('The file is not well-formed XML. Download it from the bank again.');
}

/** Returns the tree that `XmlTreeBuilder` builds from the `chunks` of a UTF-8 file. Throws `invalid_file`. */
export async function parseXml(
  chunks: AsyncIterable<Buffer>,
  repeatedElementSchemas: ElementSchemas,
): Promise<unknown> {
  const builder = new XmlTreeBuilder(repeatedElementSchemas);
  const isStrict = true;
  const parser = sax.parser(isStrict, { position: false });
  parser.onopentagstart = ({ name }) => builder.openElement(name);
  parser.onattribute = ({ name, value }) => builder.setAttribute(name, value);
  parser.ontext = (text) => builder.appendText(text);
  parser.oncdata = (text) => builder.appendText(text);
  parser.onclosetag = () => builder.closeElement();
  parser.ondoctype = rejectDoctype;
  parser.onerror = rejectMalformedXml;

  const decoder = new TextDecoder();
  for await (const chunk of chunks) {
    parser.write(decoder.decode(chunk, { stream: true }));
  }
  parser.close();
  return builder.getTree() ?? rejectMalformedXml();
}
