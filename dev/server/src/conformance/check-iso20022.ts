import { buildPain008, type DirectDebit } from '@garbi/api/collections/iso20022/build-pain-008';
import { parseBankFile } from '@garbi/api/collections/iso20022/parse-bank-file';
import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { validateXML } from 'xmllint-wasm';
import { buildCamt054, buildPain002 } from '../bank/sample-bank-files';
import { SAMPLE_CREDITOR } from '../dev-config';
import { TEST_START_TIME } from '../testing/test-start-time';
import type { CheckResult } from '../testing/check-results';

const BATCH_MESSAGE_ID = 'GARBI-20270108-0A1B2C3D';
const END_TO_END_ID = '0F8FAD5BD9CB469FA16570867728950E';
const ACCOUNT_HOLDERS = ['Marcel·lí Muñoz & <Fills>', 'Олена Шевченко', '王芳'.repeat(60)];
const NON_EEA_ACCOUNT = {
  iban: 'AD1200012030200359100100',
  nonEeaDetails: {
    bic: 'BACAADAD',
    street: 'Av. Meritxell, 12, 3r',
    postCode: 'AD500',
    town: 'Andorra la Vella',
    countryCode: 'AD',
  },
};

function buildDebit(accountHolder: string): DirectDebit {
  return {
    paymentId: randomUUID(),
    amountCents: 660,
    mandateReference: 'GARBI-0A1B2C3D4E5F6071',
    signedAt: TEST_START_TIME,
    accountHolder,
    iban: 'ES9121000418450200051332',
    tripStartAt: TEST_START_TIME.toISOString(),
  };
}

function buildBatchFile(debits: DirectDebit[]): string {
  return buildPain008({
    messageId: BATCH_MESSAGE_ID,
    createdAt: TEST_START_TIME,
    collectionDate: '2027-01-11',
    creditor: SAMPLE_CREDITOR,
    debits,
  });
}

/** Garbí's own batch files, and the bank's answers that the tests import. */
const DOCUMENTS_BY_MESSAGE_NAME = {
  'pain.008.001.08': [
    buildBatchFile([{ ...buildDebit('Laia Serra'), ...NON_EEA_ACCOUNT }]),
    buildBatchFile(ACCOUNT_HOLDERS.map(buildDebit)),
  ],
  'pain.002.001.10': [
    buildPain002({ batchMessageId: BATCH_MESSAGE_ID, status: 'RJCT', reasonCode: 'FF01' }),
    buildPain002({
      batchMessageId: BATCH_MESSAGE_ID,
      status: 'PART',
      transactions: [{ endToEndId: END_TO_END_ID, status: 'RJCT', reasonCode: 'AC04' }],
    }),
  ],
  'camt.054.001.08': [
    buildCamt054([{ direction: 'CRDT', amount: '13.20', batchMessageId: BATCH_MESSAGE_ID }]),
    buildCamt054([
      {
        direction: 'DBIT',
        amount: '6.60',
        batchMessageId: BATCH_MESSAGE_ID,
        endToEndId: END_TO_END_ID,
        reasonCode: 'AM04',
      },
    ]),
  ],
};

async function validateDocuments(
  directory: string,
  messageName: string,
  documents: string[],
): Promise<CheckResult> {
  const schema = await readFile(join(directory, `${messageName}.xsd`), 'utf8');
  const { valid, rawOutput } = await validateXML({ xml: documents, schema });
  return { name: `${messageName}: validate ${documents.length} documents`, errors: valid ? [] : [rawOutput] };
}

/** The reader must output at least one entry for each `Ntry` and for each `TxDtls`. */
async function readSampleFile(filePath: string): Promise<CheckResult> {
  const content = await readFile(filePath, 'utf8');
  const entryCount = (await parseBankFile(createReadStream(filePath))).entries.length;
  const expectedCount = Math.max(
    [...content.matchAll(/<Ntry>/g)].length,
    [...content.matchAll(/<TxDtls>/g)].length,
  );
  return {
    name: `${basename(filePath)}: read entries (${entryCount})`,
    errors:
      entryCount >= expectedCount ? [] : [`entryCount is ${entryCount}; expected at least ${expectedCount}`],
  };
}

/** `directory` has the XSD of each message, and camt.054 files in `samples/`. */
export async function checkIso20022(directory: string): Promise<CheckResult[]> {
  const sampleDirectory = join(directory, 'samples');
  const sampleNames = (await readdir(sampleDirectory)).filter((fileName) =>
    /camt\.?054.*\.xml$/.test(fileName),
  );

  return Promise.all([
    ...Object.entries(DOCUMENTS_BY_MESSAGE_NAME).map(([messageName, documents]) =>
      validateDocuments(directory, messageName, documents),
    ),
    ...sampleNames.map((fileName) => readSampleFile(join(sampleDirectory, fileName))),
  ]);
}
