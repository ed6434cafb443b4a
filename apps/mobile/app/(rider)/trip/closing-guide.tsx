export { ClosingGuideScreen as default } from '../../../src/features/trip/guide/ClosingGuideScreen';
