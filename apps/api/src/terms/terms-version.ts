/** Change this value whenever the meaning of a text in `texts/` changes. A rider's acceptance records it. */
export const TERMS_VERSION = '2027-01-08.2';
