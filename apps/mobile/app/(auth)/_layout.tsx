export { SignedOutLayout as default } from '@/screens/layouts/SignedOutLayout';
