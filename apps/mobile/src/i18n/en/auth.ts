export const auth = {
  tagline: 'Strength training for lifters and their coaches.',
  name: 'Name',
  email: 'E-mail',
  password: 'Password',
  passwordHint: 'At least {{length}} characters',
  showTyped: 'Show what I typed',
  hideTyped: 'Hide what I typed',
  role: { athlete: 'Athlete', coach: 'Coach' },
  signIn: {
    title: 'Sign in',
    action: 'Sign in',
    forgot: 'Forgot password? Get a code',
    newHere: 'New to Rackside?',
    createAccount: 'Create an account',
  },
  signUp: {
    title: 'Create your account',
    role: 'Your role',
    purpose: {
      athlete: 'Log workouts and follow a program',
      coach: 'Program for clients, and train too',
    },
    action: 'Create account',
    haveAccount: 'I already have an account',
  },
} as const;
