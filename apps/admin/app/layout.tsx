export { metadata, RootLayout as default } from '../src/shell/RootLayout';
