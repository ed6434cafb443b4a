export { ConsoleLayout as default } from '../../src/shell/ConsoleLayout';
