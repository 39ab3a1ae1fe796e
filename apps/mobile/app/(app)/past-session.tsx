export { PastSessionScreen as default } from '@/screens/past-session/PastSessionScreen';
