export const auth = {
  email: 'E-mail',
  password: 'Password',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  signIn: {
    tagline: 'Clean water, right on schedule.',
    methods: {
      password: 'Password',
      code: 'One-time code',
    },
    submit: 'Sign in',
    sendCode: 'Send code',
    codeHint: 'We will e-mail you a code. No password needed.',
    enterCode: 'I already have a code',
    forgotPassword: 'Forgot password?',
    signUpPrompt: 'New to Permea?',
    signUp: 'Create an account',
    urgentHelp: 'Get urgent help without signing in',
  },
  signUp: {
    title: 'Create your account',
    message:
      'Book service for your water equipment, follow each visit and keep your bills in one place.',
    passwordHint: 'At least {{minLength}} characters.',
    submit: 'Create account',
    agreement: 'By creating an account, you agree to the following from {{providerName}}:',
  },
  reset: {
    title: 'Reset your password',
    message: 'Enter your e-mail address and we will send you a link to choose a new password.',
    submit: 'Send reset link',
    sentTitle: 'Reset link sent',
    sentMessage:
      'If <strong>{{email}}</strong> has an account, a link is on its way. Check your spam folder too.',
    backToSignIn: 'Back to sign in',
  },
  code: {
    title: 'Check your e-mail',
    message:
      'Enter the {{codeLength}}-digit code we sent to <strong>{{email}}</strong>. It works for {{minutes}} minutes.',
    label: 'Code',
    submit: 'Verify',
    resend: 'Send a new code',
    resendCountdown: 'Send a new code in {{time}}',
    resent: 'We sent you a new code.',
    tooManyAttempts: 'Too many wrong codes. Send a new code to try again.',
  },
  passwordRemoved: {
    title: 'Your password was removed',
    message:
      'It was set before <strong>{{email}}</strong> was verified, so we removed it to keep your account safe. Choose a new one, or keep signing in with a code.',
    linkSent: 'Link sent. After you choose a new password, sign in again with it.',
    continue: 'Continue to Permea',
  },
};
