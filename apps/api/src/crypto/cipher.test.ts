import { expect, it } from 'vitest';
import { Cipher } from './cipher';

const cipher = new Cipher(Buffer.alloc(32, 1));

it('decrypts what it encrypted', () => {
  expect(cipher.decryptJson(cipher.encryptJson({ accountHolder: 'Núria' }))).toEqual({
    accountHolder: 'Núria',
  });
});

it('encrypts the same value differently each time', () => {
  expect(cipher.encryptJson('value')).not.toEqual(cipher.encryptJson('value'));
});

it('refuses a value that another key encrypted', () => {
  const encrypted = new Cipher(Buffer.alloc(32, 2)).encryptJson('value');

  expect(() => cipher.decryptJson(encrypted)).toThrow('unable to authenticate data');
});
