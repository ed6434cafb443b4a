import { formatDate, getServiceDate } from '@garbi/shared';
import XmlBuilder from 'fast-xml-builder';
import type { Creditor } from '../../config/app-config';
import type { BankAccount } from '../../mandates/bank-account';
import { MAX_ADDRESS_LENGTHS, type NonEeaDetails } from '../../mandates/non-eea-details';
import { sumAmountCents } from '../../payments/sum-amount-cents';
import { formatDecimalAmount, formatEndToEndId, toSepaText } from './sepa-formats';

const NAMESPACE = 'urn:iso:std:iso:20022:tech:xsd:pain.008.001.08';
const MAX_NAME_LENGTH = 70;
const NOT_PROVIDED = 'NOTPROVIDED';

/** Within the EEA, banks derive the BIC from the IBAN. */
const AGENT_WITHOUT_BIC = { FinInstnId: { Othr: { Id: NOT_PROVIDED } } };

export interface DirectDebit extends BankAccount {
  paymentId: string;
  amountCents: number;
  mandateReference: string;
  signedAt: Date;
  tripStartAt: string;
}

export interface DirectDebitBatch {
  messageId: string;
  createdAt: Date;
  collectionDate: string;
  creditor: Creditor;
  debits: DirectDebit[];
}

const xmlBuilder = new XmlBuilder({ ignoreAttributes: false, format: true });

/** The schema forbids an empty element, and transliteration can leave nothing of `text`. */
function formatRequiredText(text: string, maxLength: number): string {
  return toSepaText(text, maxLength) || NOT_PROVIDED;
}

function buildParty(name: string): object {
  return { Nm: formatRequiredText(name, MAX_NAME_LENGTH) };
}

/** Returns a hybrid address, whose street and number can share one line. */
function buildPostalAddress({ street, postCode, town, countryCode }: NonEeaDetails): object {
  return {
    PstCd: formatRequiredText(postCode, MAX_ADDRESS_LENGTHS.postCode),
    TwnNm: formatRequiredText(town, MAX_ADDRESS_LENGTHS.town),
    Ctry: countryCode,
    AdrLine: formatRequiredText(street, MAX_ADDRESS_LENGTHS.street),
  };
}

function buildTransaction(debit: DirectDebit): object {
  const { tripStartAt, nonEeaDetails } = debit;
  return {
    PmtId: { EndToEndId: formatEndToEndId(debit.paymentId) },
    InstdAmt: { '@_Ccy': 'EUR', '#text': formatDecimalAmount(debit.amountCents) },
    DrctDbtTx: { MndtRltdInf: { MndtId: debit.mandateReference, DtOfSgntr: getServiceDate(debit.signedAt) } },
    DbtrAgt: nonEeaDetails ? { FinInstnId: { BICFI: nonEeaDetails.bic } } : AGENT_WITHOUT_BIC,
    Dbtr: { ...buildParty(debit.accountHolder), PstlAdr: nonEeaDetails && buildPostalAddress(nonEeaDetails) },
    DbtrAcct: { Id: { IBAN: debit.iban } },
    RmtInf: {
      Ustrd: `Garbi ${formatDate(tripStartAt, 'numeric', 'en')} ${formatDate(tripStartAt, 'time', 'en')}`,
    },
  };
}

/** Returns a pain.008.001.08 document. The schema prescribes the order of the elements. */
export function buildPain008({
  messageId,
  createdAt,
  collectionDate,
  creditor,
  debits,
}: DirectDebitBatch): string {
  const totals = { NbOfTxs: debits.length, CtrlSum: formatDecimalAmount(sumAmountCents(debits)) };
  const groupHeader = {
    MsgId: messageId,
    CreDtTm: createdAt.toISOString(),
    ...totals,
    // Spanish banks identify the presenter of a file by its creditor identifier.
    InitgPty: { ...buildParty(creditor.name), Id: { OrgId: { Othr: { Id: creditor.identifier } } } },
  };
  const paymentInformation = {
    PmtInfId: messageId,
    PmtMtd: 'DD',
    ...totals,
    // The Core scheme accepts RCUR for the first debit of a mandate too.
    PmtTpInf: { SvcLvl: { Cd: 'SEPA' }, LclInstrm: { Cd: 'CORE' }, SeqTp: 'RCUR' },
    ReqdColltnDt: collectionDate,
    Cdtr: buildParty(creditor.name),
    CdtrAcct: { Id: { IBAN: creditor.iban } },
    CdtrAgt: AGENT_WITHOUT_BIC,
    ChrgBr: 'SLEV',
    CdtrSchmeId: { Id: { PrvtId: { Othr: { Id: creditor.identifier, SchmeNm: { Prtry: 'SEPA' } } } } },
    DrctDbtTxInf: debits.map(buildTransaction),
  };

  return xmlBuilder.build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    Document: {
      '@_xmlns': NAMESPACE,
      CstmrDrctDbtInitn: { GrpHdr: groupHeader, PmtInf: paymentInformation },
    },
  });
}
