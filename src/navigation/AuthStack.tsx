import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { CodeScreen } from '../screens/auth/CodeScreen';
import { CompleteLinkScreen } from '../screens/auth/CompleteLinkScreen';
import { LinkSentScreen } from '../screens/auth/LinkSentScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import type { AuthParamList } from '../types/navigation/auth';

const Stack = createNativeStackNavigator<AuthParamList>();

export function AuthStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
      <Stack.Screen name="LinkSent" component={LinkSentScreen} />
      <Stack.Screen name="CompleteLink" component={CompleteLinkScreen} getId={({ params }) => params.link} />
    </Stack.Navigator>
  );
}
