export { BodyLogScreen as default } from '@/screens/body-log/BodyLogScreen';
