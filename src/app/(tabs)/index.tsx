export { QuestionsScreen as default } from '../../components/screens/questions/QuestionsScreen';
