export { SignInCodeScreen as default } from '@/screens/sign-in-code/SignInCodeScreen';
