import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {CodeEntryScreen} from '../screens/auth/CodeEntryScreen';
import {PasswordResetScreen} from '../screens/auth/PasswordResetScreen';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {SignUpScreen} from '../screens/auth/SignUpScreen';
import {UrgentHelpScreen} from '../screens/support/UrgentHelpScreen';
import type {AuthParamList} from './routes';
import {useNavigationTheme} from './useNavigationTheme';

const Stack = createNativeStackNavigator<AuthParamList>();

export function AuthNavigator() {
  const theme = useNavigationTheme();
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignUp" component={SignUpScreen} />
        <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
        <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
        <Stack.Screen name="UrgentHelp" component={UrgentHelpScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
