export { TabsLayout as default } from '../../components/screens/root/TabsLayout';
