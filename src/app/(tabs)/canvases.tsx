export { CanvasesScreen as default } from '../../components/screens/canvases/CanvasesScreen';
