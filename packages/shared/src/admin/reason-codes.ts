/** The ISO 20022 reason codes with which banks reject or return a SEPA Core direct debit. */
const REASON_DESCRIPTIONS = new Map([
  ['AC01', 'Incorrect account number'],
  ['AC04', 'Account closed'],
  ['AC06', 'Account blocked'],
  ['AG01', 'The account does not allow direct debits'],
  ['AG02', 'Invalid operation code'],
  ['AM04', 'Insufficient funds'],
  ['AM05', 'Duplicate debit'],
  ['BE05', 'Creditor identifier not recognised'],
  ['CNOR', 'The creditor’s bank is not reachable'],
  ['DNOR', 'The rider’s bank is not reachable'],
  ['DU01', 'Duplicate file'],
  ['ED05', 'Settlement failed'],
  ['FF01', 'Invalid file format'],
  ['MD01', 'No valid mandate'],
  ['MD02', 'Mandate data missing or incorrect'],
  ['MD06', 'Refund requested by the account holder'],
  ['MD07', 'Account holder deceased'],
  ['MS02', 'Refused by the account holder'],
  ['MS03', 'Reason not specified'],
  ['RC01', 'Incorrect bank identifier'],
  ['RR01', 'The rider’s account identification is missing'],
  ['RR02', 'The rider’s name or address is missing'],
  ['RR03', 'The creditor’s name or address is missing'],
  ['RR04', 'Regulatory reason'],
  ['SL01', 'Blocked by a rule that the account holder set'],
]);

/** Returns the code with its meaning ("AM04 · Insufficient funds"), or alone when it is not a known code. */
export function describeReasonCode(reasonCode: string): string {
  const description = REASON_DESCRIPTIONS.get(reasonCode);
  return description ? `${reasonCode} · ${description}` : reasonCode;
}
