export { CrashScreen as ErrorBoundary } from '@/screens/crash/CrashScreen';
export { RootLayout as default } from '@/screens/layouts/RootLayout';
