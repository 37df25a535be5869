export { ErrorScreen as ErrorBoundary } from '../components/screens/fallback/ErrorScreen';
export { RootLayout as default } from '../components/screens/root/RootLayout';
