export { NotFoundScreen as default } from '../components/screens/fallback/NotFoundScreen';
