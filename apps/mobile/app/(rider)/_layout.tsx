export { RiderNavigator as default } from '../../src/navigation/RiderNavigator';

/** Keeps the tabs below a screen that a link opens directly. */
export const unstable_settings = { anchor: '(tabs)' };
