export { CollectionsPage as default } from '../../../src/features/collections/CollectionsPage';
