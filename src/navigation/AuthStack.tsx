import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { AuthParamList } from '../types/navigation/auth';

const Stack = createNativeStackNavigator<AuthParamList>();

export function AuthStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Welcome" getComponent={() => require('../screens/auth/WelcomeScreen').WelcomeScreen} />
      <Stack.Screen name="Code" getComponent={() => require('../screens/auth/CodeScreen').CodeScreen} />
      <Stack.Screen name="LinkSent" getComponent={() => require('../screens/auth/LinkSentScreen').LinkSentScreen} />
      <Stack.Screen name="CompleteLink" getComponent={() => require('../screens/auth/CompleteLinkScreen').CompleteLinkScreen} getId={({ params }) => params.link} />
    </Stack.Navigator>
  );
}
