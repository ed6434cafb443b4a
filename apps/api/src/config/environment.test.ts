import { expect, it } from 'vitest';
import { environmentSchema, parseEnvironment } from './environment';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://garbi:secret@localhost/garbi',
  SMTP_URL: 'smtp://localhost:25',
  MQTT_URL: 'mqtt://localhost:1883',
  MAIL_FROM: 'hola@garbi.example',
  PUBLIC_URL: 'https://api.garbi.example/',
  BACK_OFFICE_URL: 'https://admin.garbi.example',
  ENCRYPTION_KEY: Buffer.alloc(32).toString('base64'),
  SEPA_CREDITOR_NAME: 'Garbí Mobilitat, S.L.',
  SEPA_CREDITOR_ID: 'ES11000B12345674',
  SEPA_CREDITOR_IBAN: 'es79 2100 0813 6101 2345 6789',
};

it('lists every missing variable in one error', () => {
  const expectedLines = Object.keys(REQUIRED_VARIABLES).map((name) => `  ${name}: Not set`);

  expect(() => parseEnvironment(environmentSchema, { ENCRYPTION_KEY: '' })).toThrow(expectedLines.join('\n'));
});

it('names an invalid variable without its value', () => {
  const variables = { ...REQUIRED_VARIABLES, ENCRYPTION_KEY: 'c2hvcnQ=' };

  expect(() => parseEnvironment(environmentSchema, variables)).toThrow(
    /ENCRYPTION_KEY: Expected 32 bytes in base64$/,
  );
});

it('normalises values as an operator types them', () => {
  const environment = parseEnvironment(environmentSchema, {
    ...REQUIRED_VARIABLES,
    TRUSTED_PROXIES: '127.0.0.1, ::1/128',
  });

  expect(environment).toMatchObject({
    PUBLIC_URL: 'https://api.garbi.example',
    SEPA_CREDITOR_IBAN: 'ES7921000813610123456789',
    TRUSTED_PROXIES: ['127.0.0.1', '::1/128'],
  });
});
