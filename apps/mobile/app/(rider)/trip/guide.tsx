export { StartingGuideScreen as default } from '../../../src/features/trip/guide/StartingGuideScreen';
