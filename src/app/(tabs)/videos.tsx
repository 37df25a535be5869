export { VideosScreen as default } from '../../components/screens/videos/VideosScreen';
