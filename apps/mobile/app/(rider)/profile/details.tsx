export { PersonalDetailsScreen as default } from '../../../src/features/profile/PersonalDetailsScreen';
