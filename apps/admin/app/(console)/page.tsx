export { OverviewPage as default } from '../../src/features/overview/OverviewPage';
