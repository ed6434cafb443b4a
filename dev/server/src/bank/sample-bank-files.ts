const MESSAGE_HEADER =
  '<GrpHdr><MsgId>BANK-0001</MsgId><CreDtTm>2027-01-11T18:00:00+01:00</CreDtTm></GrpHdr>';

interface Status {
  status: string;
  reasonCode?: string;
}

interface StatusReport extends Status {
  batchMessageId: string;
  /** Without them, `status` is that of the whole file. */
  transactions?: (Status & { endToEndId: string })[];
}

interface NotificationEntry {
  direction: 'CRDT' | 'DBIT';
  amount: string;
  status?: 'BOOK' | 'PDNG';
  /** The family of the bank transaction code. The default is issued direct debits. */
  family?: string;
  batchMessageId?: string;
  endToEndId?: string;
  reasonCode?: string;
}

/** Nests `content` in the elements of `path`, or returns nothing without `content`. */
function buildElement(path: string, content: string | undefined): string {
  if (!content) return '';
  return path.split('/').reduceRight((innerXml, name) => `<${name}>${innerXml}</${name}>`, content);
}

function buildDocument(messageName: string, content: string): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<Document xmlns="urn:iso:std:iso:20022:tech:xsd:${messageName}">${content}</Document>`;
}

/** Returns a bank's status report on a batch. */
export function buildPain002({
  batchMessageId,
  status,
  reasonCode,
  transactions = [],
}: StatusReport): string {
  const transactionsXml = transactions
    .map(
      (transaction) => `<TxInfAndSts>
        <OrgnlEndToEndId>${transaction.endToEndId}</OrgnlEndToEndId>
        <TxSts>${transaction.status}</TxSts>
        ${buildElement('StsRsnInf/Rsn/Cd', transaction.reasonCode)}
      </TxInfAndSts>`,
    )
    .join('');
  const paymentInformationXml =
    transactionsXml && buildElement('OrgnlPmtInfId', batchMessageId) + transactionsXml;

  return buildDocument(
    'pain.002.001.10',
    `<CstmrPmtStsRpt>
      ${MESSAGE_HEADER}
      <OrgnlGrpInfAndSts>
        <OrgnlMsgId>${batchMessageId}</OrgnlMsgId>
        <OrgnlMsgNmId>pain.008.001.08</OrgnlMsgNmId>
        <GrpSts>${status}</GrpSts>
        ${buildElement('StsRsnInf/Rsn/Cd', reasonCode)}
      </OrgnlGrpInfAndSts>
      ${buildElement('OrgnlPmtInfAndSts', paymentInformationXml)}
    </CstmrPmtStsRpt>`,
  );
}

function buildNotificationEntry(entry: NotificationEntry): string {
  const {
    direction,
    amount,
    status = 'BOOK',
    family = 'IDDT',
    batchMessageId,
    endToEndId,
    reasonCode,
  } = entry;
  const transactionXml =
    buildElement('Refs/EndToEndId', endToEndId) + buildElement('RtrInf/Rsn/Cd', reasonCode);
  const detailsXml = buildElement('Btch/PmtInfId', batchMessageId) + buildElement('TxDtls', transactionXml);
  return `<Ntry>
    <Amt Ccy="EUR">${amount}</Amt>
    <CdtDbtInd>${direction}</CdtDbtInd>
    <Sts><Cd>${status}</Cd></Sts>
    <BkTxCd><Domn><Cd>PMNT</Cd><Fmly><Cd>${family}</Cd><SubFmlyCd>OTHR</SubFmlyCd></Fmly></Domn></BkTxCd>
    ${buildElement('NtryDtls', detailsXml)}
  </Ntry>`;
}

/** Returns a bank's notification of movements on the creditor's account. */
export function buildCamt054(entries: NotificationEntry[]): string {
  return buildDocument(
    'camt.054.001.08',
    `<BkToCstmrDbtCdtNtfctn>
      ${MESSAGE_HEADER}
      <Ntfctn>
        <Id>BANK-0001-1</Id>
        <Acct><Id><IBAN>ES7921000813610123456789</IBAN></Id></Acct>
        ${entries.map(buildNotificationEntry).join('')}
      </Ntfctn>
    </BkToCstmrDbtCdtNtfctn>`,
  );
}
