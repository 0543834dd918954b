import { titled } from '../options'
import { rulesScreens } from '../Settings'
import { CreateAccountScreen } from './create-account-screen'
import { ResetPasswordScreen } from './reset-password-screen'
import { SignInScreen } from './sign-in-screen'
import { WelcomeScreen } from './welcome-screen'

export const welcomeScreens = {
	Welcome: { screen: WelcomeScreen, options: titled('common.appName', { headerShown: false }) },
	SignIn: { screen: SignInScreen, options: titled('auth.signIn') },
	ResetPassword: { screen: ResetPasswordScreen, options: titled('auth.resetPassword') },
	CreateAccount: { screen: CreateAccountScreen, options: titled('auth.createAccount') },
	...rulesScreens,
}
