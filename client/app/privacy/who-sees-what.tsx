export { AudienceGuideScreen as default } from '../../src/features/privacy/screens/AudienceGuideScreen';
