export { ErrorScreen as ErrorBoundary } from '../src/navigation/ErrorScreen';
export { RootNavigator as default } from '../src/navigation/RootNavigator';
