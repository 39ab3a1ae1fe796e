export { StarterProgramsScreen as default } from '@/screens/starter-programs/StarterProgramsScreen';
